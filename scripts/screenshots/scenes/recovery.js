export const scenes = [
  { name: 'recovery-unreadable', query: 'data=unreadable' },
  {
    name: 'recovery-confirm',
    query: 'data=unreadable',
    prepare: ({ press, t }) => press(t('recovery.continue')),
  },
  {
    name: 'recovery-share-failed',
    query: 'data=unreadable&failure=shareFailed',
    prepare: ({ press, t }) => press(t('recovery.share')),
  },
  { name: 'recovery-newer-version', query: 'data=newerVersion' },
  { name: 'recovery-read-failed', query: 'failure=readError' },
];
