import libraries from '../../assets/libraries.json';
import { dependencies } from '../../package.json';

test('credits every dependency (npm run licenses updates the list)', () => {
  expect(libraries.map(library => library.name)).toEqual(
    Object.keys(dependencies),
  );
});
