import {
  getImagePoint,
  openSampler,
  supplyImageFile,
  tapImage,
} from '../../scripts/browser/samplerActions';
import { calculateHexDeltaE } from '../../src/utils/color/deltaE';
import { applyWarmCast } from '../support/images/applyWarmCast';
import { encodeJpeg, encodePng } from '../support/images/imageFiles';
import {
  createQuadrantRaster,
  createRaster,
  EXIF_ORIENTATIONS,
  QUADRANT_HEXES,
} from '../support/images/rasters';
import { moveFingers, waitForFrames } from '../support/moveFingers';
import { setUpBrowser } from '../support/setUpBrowser';

const QUADRANTS = createQuadrantRaster(96, 64);
const QUADRANT_CENTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];

const openApp = setUpBrowser();

async function openSamplerApp() {
  const app = await openApp();
  await openSampler(app);
  return app;
}

async function openImage(file) {
  const app = await openSamplerApp();
  await supplyImageFile(app, 'Choose from gallery', file);
  return app;
}

async function readSampledHex(app) {
  await waitForFrames(app);
  return app.page.getByTestId('sampler-hex').textContent();
}

async function getCenter({ page }, testId) {
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const offsetPoint = ({ x, y }, deltaX, deltaY) => ({
  x: x + deltaX,
  y: y + deltaY,
});

test.each([
  ['JPEG', encodeJpeg],
  ['PNG', encodePng],
])(
  'samples the displayed pixel of a %s in all eight orientations',
  async (_, encodeFile) => {
    const app = await openSamplerApp();
    const wrongSamples = [];

    for (const orientation of EXIF_ORIENTATIONS) {
      await supplyImageFile(
        app,
        'Choose from gallery',
        encodeFile(QUADRANTS, orientation),
      );
      for (const [index, center] of QUADRANT_CENTERS.entries()) {
        await tapImage(app, ...center);
        const hex = await readSampledHex(app);
        if (calculateHexDeltaE(hex, QUADRANT_HEXES[index]) > 1) {
          wrongSamples.push({ orientation, center, hex });
        }
      }
      await app.press('Use another photo');
    }

    expect(wrongSamples).toEqual([]);
  },
);

test('a camera photo becomes the search target', async () => {
  const app = await openSamplerApp();
  await app.press('Take a photo');
  await supplyImageFile(app, 'Shutter', encodePng(QUADRANTS));
  await tapImage(app, 0.75, 0.25);
  await waitForFrames(app);

  await app.press('Use this color');

  await app.waitForText('Sampled from a photo');
  expect(await app.page.getByText(QUADRANT_HEXES[1]).count()).toBeGreaterThan(
    0,
  );
});

test('dragging the loupe moves the crosshair by the same distance', async () => {
  const app = await openImage(encodePng(QUADRANTS));
  await app.page.getByTestId('sampler-loupe').waitFor();
  await waitForFrames(app);
  const loupe = await getCenter(app, 'sampler-loupe');

  await moveFingers(app, [{ from: loupe, to: offsetPoint(loupe, -60, 40) }]);

  expect(await readSampledHex(app)).toBe(QUADRANT_HEXES[2]);
});

test('a tap finds a 7-pixel patch after a pinch and a pan', async () => {
  const isInPatch = (x, y) => Math.abs(x - 420) <= 3 && Math.abs(y - 310) <= 3;
  const app = await openImage(
    encodePng(
      createRaster(800, 600, (x, y) =>
        isInPatch(x, y) ? '#C03020' : '#FFFFFF',
      ),
    ),
  );
  const center = await getImagePoint(app, 0.5, 0.5);
  const getPatchPoint = () => getImagePoint(app, 420.5 / 800, 310.5 / 600);
  await moveFingers(
    app,
    [-1, 1].map(side => ({
      from: offsetPoint(center, side * 20, 0),
      to: offsetPoint(center, side * 160, 0),
    })),
  );
  const zoomedPoint = await getPatchPoint();
  await moveFingers(app, [
    { from: offsetPoint(center, 120, 150), to: offsetPoint(center, 20, 150) },
  ]);

  await tapImage(app, 420.5 / 800, 310.5 / 600);

  expect((await getPatchPoint()).x).toBeLessThan(zoomedPoint.x - 50);
  expect(await readSampledHex(app)).toBe('#C03020');
});

test('two fingers pan a zoomed image and leave the sample unchanged', async () => {
  const app = await openImage(encodePng(QUADRANTS));
  await tapImage(app, 0.25, 0.25);
  await app.press('Zoom in');
  await waitForFrames(app);
  const crosshair = await getCenter(app, 'sampler-crosshair');

  await moveFingers(
    app,
    [crosshair, offsetPoint(crosshair, 0, 120)].map(from => ({
      from,
      to: offsetPoint(from, -100, 0),
    })),
  );

  expect((await getCenter(app, 'sampler-crosshair')).x).toBeLessThan(
    crosshair.x - 80,
  );
  expect(await readSampledHex(app)).toBe(QUADRANT_HEXES[0]);
});

test('white balance brings a warm JPEG under ΔE 1', async () => {
  const hexes = ['#7C8B96', '#DCDCDC', '#000000', '#000000'].map(applyWarmCast);
  const app = await openImage(encodeJpeg(createQuadrantRaster(96, 64, hexes)));
  await tapImage(app, 0.25, 0.25);
  await app.press('White balance');
  await tapImage(app, 0.75, 0.25);

  await app.press('Apply');

  const label = await app.page.getByText(/^After/).textContent();
  expect(calculateHexDeltaE(label.slice(-7), '#7C8B96')).toBeLessThan(1);
});

test('a file that is not an image gets a message', async () => {
  const app = await openImage(Buffer.from('not an image'));

  expect(
    await app.page
      .getByText(/^That image/)
      .first()
      .textContent(),
  ).toContain('could not be opened');
});
