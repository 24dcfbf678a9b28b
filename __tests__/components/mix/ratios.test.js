import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { dragSlider, getPercents, renderMix } from '../../support/mixScreen';

const { C1, C5, C13 } = PAINT_IDS;
const THREE_PAINTS = { [C1]: 33, [C13]: 33, [C5]: 34 };

const getPercentField = title => screen.getByLabelText(`Percent of ${title}`);

test('typing 85 and then 10 locks both slots and gives 85/10/5', async () => {
  const { user } = await renderMix(THREE_PAINTS);

  await user.paste(getPercentField('C1 White'), ' ８５％');
  await user.paste(getPercentField('C13 Neutral Gray'), '10');

  expect(getPercents()).toEqual([85, 10, 5]);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('an invalid percent shows the valid range and leaves the mix unchanged', async () => {
  const { user } = await renderMix(THREE_PAINTS);

  await user.paste(getPercentField('C1 White'), '150');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a whole number from 1 to 98.',
  );
  expect(getPercents()).toEqual([33, 33, 34]);
});

test('a percent that a lock rules out names the lock', async () => {
  const { press, user } = await renderMix(THREE_PAINTS);

  await press('Lock the percent of C5 Blue', 'checkbox');
  await user.paste(getPercentField('C1 White'), '70');

  expect(screen.getByRole('alert')).toHaveTextContent(/1 to 65, or unlock/);
});

test('an emptied percent field returns to its value', async () => {
  const { user } = await renderMix(THREE_PAINTS);

  await user.clear(getPercentField('C1 White'));

  expect(getPercentField('C1 White')).toHaveDisplayValue('33');
});

test('a drag stops at the maximum that the locks allow', async () => {
  const { press } = await renderMix(THREE_PAINTS);

  await press('Lock the percent of C5 Blue', 'checkbox');
  await dragSlider(C1, [120]);

  expect(getPercents()).toEqual([65, 1, 34]);
});

test('a drag triggers one haptic step for each whole percent', async () => {
  const haptics = { triggerStep: jest.fn() };
  await renderMix(THREE_PAINTS, { services: { haptics } });

  await dragSlider(C1, [33.2, 34, 34.3, 35]);

  expect(haptics.triggerStep).toHaveBeenCalledTimes(2);
});

test('a screen reader adjusts a slider by 1%', async () => {
  await renderMix({ [C1]: 50, [C5]: 50 });

  fireEvent(
    screen.getByRole('adjustable', { name: 'Ratio of C1 White' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'decrement' },
    },
  );

  expect(getPercents()).toEqual([49, 51]);
});

test('Parts converts 7:2:1 to percents', async () => {
  const { press, user } = await renderMix(THREE_PAINTS);

  await press('Parts…');
  await user.paste(screen.getByLabelText('Parts, in the order below'), '7:2:1');
  await press('Apply');

  expect(getPercents()).toEqual([70, 20, 10]);
});

test('Parts refuses a ratio with too few parts', async () => {
  const { press, user } = await renderMix(THREE_PAINTS);

  await press('Parts…');
  await user.paste(screen.getByLabelText('Parts, in the order below'), '7:2');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter 3 parts/);
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('the mix survives a restart', async () => {
  const { press, restartApp } = await renderMix({ [C1]: 50, [C5]: 50 });

  await press('3:1');
  await restartApp();

  expect(getPercents()).toEqual([75, 25]);
});

test('a typed percent applies when the keyboard hides without a blur', async () => {
  await renderMix({ [C1]: 50, [C5]: 50 });
  fireEvent.changeText(screen.getAllByDisplayValue('50')[0], '40');

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(getPercents()).toEqual([40, 60]);
});
