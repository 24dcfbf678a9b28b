import { render, screen } from '@testing-library/react-native';
import { processColor, Text } from 'react-native';
import { GradientView } from '../../src/services/GradientView';

const COLORS = ['#FF0000', '#0000FF'];

function renderNativeGradient() {
  render(
    <GradientView colors={COLORS} locations={[0, 1]}>
      <Text>Target</Text>
    </GradientView>,
  );
  return screen.UNSAFE_getByType('BVLinearGradient');
}

test('passes the color stops to the native view', () => {
  expect(renderNativeGradient().props).toMatchObject({
    colors: COLORS.map(processColor),
    locations: [0, 1],
  });
});

test('mounts its children outside the native view', () => {
  expect(renderNativeGradient().children).toEqual([]);
  expect(screen.getByText('Target')).toBeOnTheScreen();
});
