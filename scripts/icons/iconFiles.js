import { CHIP_FAN } from '../../src/utils/brand/chipFan';

const IOS_ASSETS = 'ios/Tintbench/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const IOS_ICON = { pixelSize: 1024, markScale: 0.84 };
const IOS_LAUNCH_MARK_POINTS = 168;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_ICON_DP = 108;
const ANDROID_LAUNCH_MARK_DP = 288;
// Launchers and the Android 12 launch screen may mask all but a centered circle of 61% width.
const ANDROID_MARK_SCALE = 0.58;

const SOLID_FILLS = CHIP_FAN.chips.map(() => 'black');
// iOS multiplies the user's tint by these luminances.
const TINTED_FILLS = CHIP_FAN.chips.map(
  (_, chipIndex) =>
    `hsl(0 0% ${50 + (50 * chipIndex) / (CHIP_FAN.chips.length - 1)}%)`,
);

const IOS_FILES = [
  {
    ...IOS_ICON,
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-light.png`,
    background: 'white',
  },
  { ...IOS_ICON, path: `${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png` },
  {
    ...IOS_ICON,
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png`,
    background: 'black',
    chipFills: TINTED_FILLS,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
    pixelSize: IOS_LAUNCH_MARK_POINTS * scale,
    markScale: 1,
  })),
];

const ANDROID_FILES = Object.entries(ANDROID_DENSITIES).flatMap(
  ([density, scale]) => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      pixelSize: ANDROID_ICON_DP * scale,
      markScale: ANDROID_MARK_SCALE,
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
      pixelSize: ANDROID_ICON_DP * scale,
      markScale: ANDROID_MARK_SCALE,
      chipFills: SOLID_FILLS,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      pixelSize: ANDROID_LAUNCH_MARK_DP * scale,
      markScale: ANDROID_MARK_SCALE,
    },
  ],
);

const PLAY_STORE_ICON = {
  ...IOS_ICON,
  path: 'android/app/src/main/ic_launcher-playstore.png',
  pixelSize: 512,
  background: 'white',
};

/** Each entry is a `path` from the project root plus the options of drawIconSvg. */
export const ICON_FILES = [...IOS_FILES, ...ANDROID_FILES, PLAY_STORE_ICON];
