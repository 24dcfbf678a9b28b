import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { advanceTime } from '../../support/renderApp';
import { listRowCodes, renderInventory } from '../../support/renderInventory';

async function renderProfiledInventory() {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const app = await renderInventory({ C1: 1, C2: 1, XF1: 1 }, { wrapper });

  async function countKeystrokeCommits(query) {
    await advanceTime(1000);
    onRender.mockClear();
    fireEvent.changeText(screen.getByLabelText('Code or name'), query);
    await advanceTime(1000);
    return onRender.mock.calls.length;
  }

  return { ...app, countKeystrokeCommits };
}

test("a keystroke in My Paints takes at most two commits: the rows, then FlashList's layout", async () => {
  const { countKeystrokeCommits } = await renderProfiledInventory();

  expect(await countKeystrokeCommits('x')).toBeLessThanOrEqual(2);
  expect(listRowCodes()).toEqual(['XF-1']);
});

test("a keystroke in the picker takes at most two commits: the rows, then FlashList's layout", async () => {
  const { countKeystrokeCommits, press } = await renderProfiledInventory();
  await press('Add paints');

  expect(await countKeystrokeCommits('x')).toBeLessThanOrEqual(2);
  expect(screen.getAllByRole('checkbox', { name: /^XF-1 / })).not.toEqual([]);
});
