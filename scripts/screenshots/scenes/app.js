export const scenes = [
  {
    name: 'app-write-failed',
    query: 'data=sample&failure=writeError',
    async prepare({ press, waitForText, t }) {
      await press(t('saveColor.title'));
      await press(t('common.save'));
      await waitForText(t('storage.writeFailedMessage'));
    },
  },
  {
    name: 'app-crash',
    query: 'data=sample&failure=renderError',
    expectedProblem: /renderError/,
    async prepare({ openTab, waitForText, t }) {
      await openTab('myPaints');
      await waitForText(t('crash.title'));
    },
  },
];
