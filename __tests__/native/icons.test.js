import path from 'node:path';
import { ICON_FILES } from '../../scripts/icons/iconFiles';
import {
  findFiles,
  readJson,
  readPngHeader,
} from '../support/native/readNativeFiles';

const IOS_ASSETS = 'ios/Tintbench/Images.xcassets';

test.each(ICON_FILES)('$path is $pixelSize pixels square', icon => {
  expect(readPngHeader(icon.path)).toMatchObject({
    width: icon.pixelSize,
    height: icon.pixelSize,
  });
});

test('the default iOS icon has no alpha channel, as the App Store requires', () => {
  expect(
    readPngHeader(`${IOS_ASSETS}/AppIcon.appiconset/icon-light.png`).hasAlpha,
  ).toBe(false);
});

test('the asset catalog names exactly the rendered iOS images', () => {
  const imagePaths = findFiles(IOS_ASSETS, /set\/Contents\.json$/).flatMap(
    contentsPath =>
      (readJson(contentsPath).images ?? []).map(image =>
        path.join(path.dirname(contentsPath), image.filename),
      ),
  );
  const renderedPaths = ICON_FILES.map(icon => icon.path).filter(iconPath =>
    iconPath.startsWith(IOS_ASSETS),
  );

  expect(imagePaths.sort()).toEqual(renderedPaths.sort());
});
