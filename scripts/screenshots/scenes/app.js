export const scenes = [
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
