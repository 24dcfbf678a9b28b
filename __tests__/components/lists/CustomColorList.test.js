import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCustomColorRecord,
  createOwnedPaint,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime, renderApp } from '../../support/renderApp';

const { C2, C3 } = PAINT_IDS;
const RUST = createCustomColorRecord('Rust', { [C3]: 80, [C2]: 20 });

async function renderCustomColors(state) {
  const app = await renderApp({ state, tab: 'Lists' });
  await app.press('Custom colors', 'radio');
  return app;
}

test('the empty state leads to Mix', async () => {
  const { press } = await renderCustomColors({});

  await press('Mix a color');

  expect(screen.getByRole('tab', { name: 'Mix' })).toBeSelected();
});

test('counts the colors against the free limit', async () => {
  await renderCustomColors({ customColors: [RUST] });

  expect(screen.getByText('1 of 5 colors')).toBeOnTheScreen();
});

test('marks each ingredient as owned or missing', async () => {
  await renderCustomColors({
    customColors: [RUST],
    ownedPaints: [createOwnedPaint(C3), createOwnedPaint(C2, { quantity: 0 })],
  });

  expect(screen.getByLabelText('Owned')).toBeOnTheScreen();
  expect(screen.getByText('Missing')).toBeOnTheScreen();
});

test('a screen reader can delete a color', async () => {
  const { readStoredState } = await renderCustomColors({
    customColors: [RUST],
  });

  fireEvent(
    screen.getByRole('button', { name: /^Rust/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
  await advanceTime(0);

  expect((await readStoredState()).customColors).toEqual([]);
});
