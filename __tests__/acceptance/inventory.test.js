import { screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  listPaintIds,
} from '../../dev/sampleData/createRecords';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: a fresh install shows the empty state, and a statistics total of 0', async () => {
  const { press, openTab } = await renderApp({ entries: {} });
  await press('Get started');

  await openTab('My Paints');
  expect(
    screen.getByText('No paints yet — add or scan one.'),
  ).toBeOnTheScreen();

  await openTab('Lists');
  await press('Statistics', 'radio');
  expect(screen.getByLabelText('0 paints')).toBeOnTheScreen();
});

test('acceptance check 7: with 30 paints, Add opens the Paywall and creates no record', async () => {
  const ownedPaints = listPaintIds(30).map(id => createOwnedPaint(id));
  const { press, readStoredState } = await renderApp({
    state: { ownedPaints },
    tab: 'My Paints',
  });

  await press('Add paints');

  expect(
    screen.getByText('The free version holds up to 30 paints.'),
  ).toBeOnTheScreen();
  expect((await readStoredState()).ownedPaints).toEqual(ownedPaints);
});
