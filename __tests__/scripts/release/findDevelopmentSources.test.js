import { findDevelopmentSources } from '../../../scripts/release/findDevelopmentSources';

test.each([
  'dev/services/createFakeBilling.js',
  '__tests__/support/renderApp.js',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', relativePath => {
  expect(findDevelopmentSources([`/app/${relativePath}`], '/app')).toEqual([
    relativePath,
  ]);
});

test('reports a source that is relative to the project root', () => {
  expect(findDevelopmentSources(['dev/index.js'], '/app')).toEqual([
    'dev/index.js',
  ]);
});

test.each(['src/App.js', 'device.js', 'node_modules/library/dev/index.js'])(
  'accepts %s',
  relativePath => {
    expect(
      findDevelopmentSources(
        [`/home/dev/app/${relativePath}`],
        '/home/dev/app',
      ),
    ).toEqual([]);
  },
);
