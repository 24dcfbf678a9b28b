import { screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  createUserPaintRecord,
} from '../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { renderApp } from '../support/renderApp';

const getTab = name => screen.getByRole('tab', { name });

test.each([
  ['ja-JP', '調色'],
  ['ko-KR', '조색'],
  ['zh-CN', '调色'],
  ['zh-TW', '我的漆庫'],
  ['zh-HK', '我的漆庫'],
  ['de-DE', 'Mix'],
])('a phone set to %s starts with the tab %s', async (languageTag, tabName) => {
  await renderApp({ languageTags: [languageTag] });

  expect(getTab(tabName)).toBeOnTheScreen();
});

test('a language chosen in Settings applies at once to a screen that is already mounted', async () => {
  const { press, openTab } = await renderApp({
    state: { ownedPaints: [createOwnedPaint(PAINT_IDS.C1)] },
    tab: 'My Paints',
  });

  await openTab('Settings');
  await press(/^Language/);
  await press('日本語', 'radio');
  await openTab('マイ塗料');

  expect(screen.getByLabelText(/^C1 ホワイト.*の本数：1$/)).toBeOnTheScreen();
  expect(screen.getByText('1/30色 · 1本')).toBeOnTheScreen();
});

test('a chosen language overrides the device language after a restart', async () => {
  const { press, restartApp } = await renderApp({
    languageTags: ['ko-KR'],
    tab: '설정',
  });

  await press(/^언어/);
  await press('简体中文', 'radio');
  await restartApp();

  expect(getTab('调色')).toBeOnTheScreen();
});

test('a paint name that contains i18next syntax is shown literally', async () => {
  const name = '$t(common.save) {{count}} $&';
  const userPaint = createUserPaintRecord({ name });

  await renderApp({
    state: {
      userPaints: [userPaint],
      ownedPaints: [createOwnedPaint(userPaint.id)],
    },
    languageTags: ['ja-JP'],
    tab: 'マイ塗料',
  });

  expect(screen.getByLabelText(`${name}の本数：1`)).toBeOnTheScreen();
});
