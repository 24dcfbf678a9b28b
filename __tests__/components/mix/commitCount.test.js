import { Profiler } from 'react';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { dragSlider, getPercents, renderMix } from '../../support/mixScreen';
import { advanceTime } from '../../support/renderApp';

const { C1, C5, C13 } = PAINT_IDS;

async function countCommits(draggedPercents) {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  await renderMix({ [C1]: 50, [C13]: 30, [C5]: 20 }, { wrapper });
  await advanceTime(5000);
  onRender.mockClear();
  await dragSlider(C1, draggedPercents);
  return onRender.mock.calls.length;
}

test('a slider step takes two commits: the mix, then the deferred Close paints', async () => {
  expect(await countCommits([51])).toBe(2);
  expect(getPercents()).toEqual([51, 29, 20]);
});

test('finger movement within one percent takes no commit', async () => {
  expect(await countCommits([50.1, 50.3, 49.7])).toBe(0);
});
