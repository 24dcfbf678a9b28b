import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { AppText } from '../../../src/components/common/AppText';
import { Button } from '../../../src/components/common/Button';
import { Sheet } from '../../../src/components/common/Sheet';
import { SheetProvider } from '../../../src/components/common/SheetProvider';
import { advanceTime } from '../../support/userActions';
import { renderComponent } from '../../support/renderComponent';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SheetProvider>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Drops" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText>Sheet content</AppText>
      </Sheet>
    </SheetProvider>
  );
}

async function openSheet() {
  const { press } = renderComponent(<SheetExample />);
  await press('Open');
  await screen.findByText('Sheet content');
  return { press };
}

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('Close hides the sheet', async () => {
  const { press } = await openSheet();

  await press('Close');
  await advanceTime(1000);

  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('a closed sheet opens again', async () => {
  const { press } = await openSheet();
  await press('Close');
  await advanceTime(1000);

  await press('Open');

  expect(await screen.findByText('Sheet content')).toBeOnTheScreen();
});

test('the back button closes the sheet on Android, the only platform that has one', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();

  act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
  await advanceTime(1000);

  expect(screen.queryByText('Sheet content') === null).toBe(
    Platform.OS === 'android',
  );
});
