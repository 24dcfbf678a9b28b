import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Stepper } from '../../../src/components/common/Stepper';
import { renderComponent } from '../../support/renderComponent';
import { advanceTime } from '../../support/userActions';

function StepperExample() {
  const [value, setValue] = useState(0);
  return (
    <Stepper
      label="bottles"
      value={value}
      min={0}
      max={3}
      onStep={delta => setValue(value + delta)}
    />
  );
}

test('the decrease button is disabled at the minimum', () => {
  renderComponent(<StepperExample />);

  expect(
    screen.getByRole('button', { name: 'Decrease bottles' }),
  ).toBeDisabled();
});

test('holding a button repeats the step up to the maximum', async () => {
  renderComponent(<StepperExample />);

  fireEvent(
    screen.getByRole('button', { name: 'Increase bottles' }),
    'longPress',
  );
  for (let tickIndex = 0; tickIndex < 10; tickIndex += 1) {
    await advanceTime(100);
  }

  expect(screen.getByLabelText('bottles: 3')).toBeOnTheScreen();
});
