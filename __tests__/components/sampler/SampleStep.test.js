import { screen } from '@testing-library/react-native';
import { applyWarmCast } from '../../support/images/applyWarmCast';
import {
  createQuadrantRaster,
  createRaster,
  QUADRANT_HEXES,
} from '../../support/images/rasters';
import {
  adjustPosition,
  renderSamplerWithImage,
} from '../../support/renderSampler';

const HORIZONTAL = 'Position from the left';
const VERTICAL = 'Position from the top';

describe('with a screen reader', () => {
  test('two sliders move the crosshair and speak the color', async () => {
    await renderSamplerWithImage(createQuadrantRaster(400, 400));

    await adjustPosition(HORIZONTAL, 'increment', 2);
    await adjustPosition(VERTICAL, 'decrement', 4);

    expect(
      screen.getByRole('adjustable', { name: VERTICAL }),
    ).toHaveAccessibilityValue({ text: `40%, ${QUADRANT_HEXES[1]}` });
  });

  test("the crosshair stops at the image's edge", async () => {
    await renderSamplerWithImage(createRaster(4, 4, () => '#336699'));

    await adjustPosition(HORIZONTAL, 'decrement', 3);

    expect(
      screen.getByRole('adjustable', { name: HORIZONTAL }),
    ).toHaveAccessibilityValue({ text: '0%, #336699' });
  });
});

test('a transparent spot cannot be used', async () => {
  await renderSamplerWithImage({
    width: 9,
    height: 9,
    readPixel: () => ({ r: 0, g: 0, b: 0, alpha: 0 }),
  });

  expect(
    screen.getByText('This spot is transparent. Pick another one.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this color' })).toBeDisabled();
});

describe('white balance', () => {
  const TRUE_HEX = '#808080';
  const PHOTO_HEX = applyWarmCast(TRUE_HEX);

  async function pickReference(referenceHex) {
    const app = await renderSamplerWithImage(
      createRaster(400, 400, x => (x < 195 ? referenceHex : PHOTO_HEX)),
    );
    await app.press('White balance');
    await adjustPosition(HORIZONTAL, 'decrement', 1);
    return app;
  }

  async function applyWhiteReference() {
    const app = await pickReference(applyWarmCast('#E0E0E0'));
    await app.press('Apply');
    return app;
  }

  test('shows the original sample before and after', async () => {
    await applyWhiteReference();

    expect(screen.getByText(`Before ${PHOTO_HEX}`)).toBeOnTheScreen();
    expect(screen.getByText(`After ${TRUE_HEX}`)).toBeOnTheScreen();
  });

  test('returns the corrected color', async () => {
    const { press } = await applyWhiteReference();

    await press('Use this color');

    expect(await screen.findByText(TRUE_HEX)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const { press } = await applyWhiteReference();

    await press('Reset');

    expect(screen.getByText(PHOTO_HEX)).toBeOnTheScreen();
  });

  test('Cancel returns to the original sample', async () => {
    const { press } = await pickReference('#E0E0E0');

    await press('Cancel');

    expect(screen.getByText(PHOTO_HEX)).toBeOnTheScreen();
  });

  test('does not take the sample itself as the reference', async () => {
    const { press } = await renderSamplerWithImage(
      createRaster(9, 9, () => PHOTO_HEX),
    );

    await press('White balance');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test.each([
    ['#FFFFFF', /overexposed/],
    ['#141210', /too dark/],
    ['#C03020', /too colorful/],
  ])(
    'refuses the reference %s with the reason',
    async (referenceHex, reason) => {
      await pickReference(referenceHex);

      expect(screen.getByText(reason)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    },
  );
});
