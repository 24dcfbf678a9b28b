import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import { launchChromium } from '../browser/launchChromium';
import { startPreview } from '../browser/startPreview';
import { captureScene } from './captureScene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: LANGUAGES.join(',') },
    themes: { type: 'string', default: 'light,dark' },
    widths: { type: 'string', default: '390,320' },
    'text-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    jobs: { type: 'string', default: '2' },
    output: { type: 'string', default: 'output/screenshots' },
  },
});

/** Each file exports `scenes`: `[{name, query, prepare(app)}]`. */
function loadScenes() {
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .flatMap(fileName => require(path.join(SCENE_DIRECTORY, fileName)).scenes)
    .filter(scene => new RegExp(options.only).test(scene.name));
}

async function captureScreenshots() {
  const preview = await startPreview();
  const browser = await launchChromium();
  const settings = {
    url: preview.url,
    themes: options.themes.split(','),
    widths: options.widths.split(','),
    textScale: Number(options['text-scale']),
    deviceScaleFactor: Number(options['pixel-ratio']),
    outputDirectory: options.output,
  };
  const tasks = options.languages
    .split(',')
    .flatMap(language => loadScenes().map(scene => ({ scene, language })));

  async function runTasks() {
    while (tasks.length > 0) {
      const { scene, language } = tasks.shift();
      const problems = await captureScene(browser, scene, {
        ...settings,
        language,
      });
      console.log(
        `${problems.length === 0 ? 'ok  ' : 'FAIL'} ${language} ${scene.name}`,
      );
      for (const problem of new Set(problems)) {
        console.log(`     ${problem.slice(0, 400)}`);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: Number(options.jobs) }, runTasks));
  await browser.close();
  preview.stop();
}

captureScreenshots();
