import { THEME_COLORS } from '../../src/utils/theme';
import { readJson, readXml } from '../support/native/readNativeFiles';

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('Android has the colors of the %s theme', (scheme, directory) => {
  const { color } = readXml(`android/app/src/main/res/${directory}/theme.xml`);
  const { accent, background } = THEME_COLORS[scheme];

  expect(
    Object.fromEntries(color.map(element => [element.name, element['#text']])),
  ).toEqual({ accent, background });
});

test.each([
  ['light', undefined],
  ['dark', 'dark'],
])('iOS has the background of the %s theme', (scheme, appearance) => {
  const { colors } = readJson(
    'ios/Tintbench/Images.xcassets/Background.colorset/Contents.json',
  );
  const { red, green, blue } = colors.find(
    entry => entry.appearances?.[0].value === appearance,
  ).color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
    THEME_COLORS[scheme].background,
  );
});
