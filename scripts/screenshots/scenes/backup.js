import { readFileSync } from 'node:fs';
import path from 'node:path';

const BACKUP_TEXT = readFileSync(
  path.join(__dirname, '../../../__tests__/fixtures/backup-v1.json'),
  'utf8',
);
const TEXT_WITH_UNKNOWN_PAINT = BACKUP_TEXT.replace('blue-mr-color', 'unknown');

async function openImport({ openTab, press, t }) {
  await openTab('settings');
  await press(t('backup.import'));
}

async function openFileChooser(app) {
  await openImport(app);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(app.t('backup.choose'));
  return fileChooser;
}

function createFileScene(name, text, prepare) {
  return {
    name: `backup-${name}`,
    query: 'data=sample',
    async prepare(app) {
      const fileChooser = await openFileChooser(app);
      await fileChooser.setFiles({
        name: 'tintbench-backup-2027-01-09.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
      await prepare?.(app);
    },
  };
}

export const scenes = [
  { name: 'backup-choose', query: 'data=sample', prepare: openImport },
  { name: 'backup-reading', query: 'data=sample', prepare: openFileChooser },
  createFileScene('preview', TEXT_WITH_UNKNOWN_PAINT),
  createFileScene('replace', BACKUP_TEXT, async ({ press, t }) => {
    await press(t('backup.replace.label'), 'radio');
    await press(t('backup.replace.action'));
  }),
  createFileScene('summary', TEXT_WITH_UNKNOWN_PAINT, ({ press, t }) =>
    press(t('backup.merge.action')),
  ),
  {
    ...createFileScene('over-limit', BACKUP_TEXT, ({ press, t }) =>
      press(t('backup.merge.action')),
    ),
    query: 'data=limit',
  },
  createFileScene(
    'error',
    BACKUP_TEXT.replace(/"percent": ?75/, '"percent": 70'),
  ),
];
