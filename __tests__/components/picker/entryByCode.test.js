import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

const getQueryField = () => screen.getByLabelText('Code or name');

/** Selects C1 without a query, then 70.950 by its code. */
async function selectTwoPaints({ isFieldFocused = true } = {}) {
  const app = await renderApp({ tab: 'My Paints' });
  await app.press('Add paints');
  await app.press(/^C1 White/, 'checkbox');
  fireEvent(getQueryField(), 'focus');
  fireEvent.changeText(getQueryField(), '70950');
  if (!isFieldFocused) {
    fireEvent(getQueryField(), 'blur');
  }
  await app.press(/^70.950 Black/, 'checkbox');
  return app;
}

test('selecting a paint selects the query text', async () => {
  await selectTwoPaints();

  expect(getQueryField()).toHaveProp('selection', { start: 0, end: 5 });
});

test('typing ends the text selection', async () => {
  await selectTwoPaints();

  fireEvent.changeText(getQueryField(), '7');

  expect(getQueryField().props.selection).toBeUndefined();
});

test('selects no text in a field without focus', async () => {
  await selectTwoPaints({ isFieldFocused: false });

  expect(getQueryField().props.selection).toBeUndefined();
});

test('the Selected chip lists the paints of every query', async () => {
  const { press } = await selectTwoPaints();

  await press('Selected', 'checkbox');

  expect(screen.getByText('2 paints')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^C1 White/ })).toBeChecked();
});

test('a paint deselected under the Selected chip stays listed', async () => {
  const { press } = await selectTwoPaints();
  await press('Selected', 'checkbox');

  await press(/^C1 White/, 'checkbox');

  expect(screen.getByRole('checkbox', { name: /^C1 White/ })).not.toBeChecked();
});
