import credits from '../../assets/credits.json';
import standards from '../../assets/standards.json';

test.each([
  ['FS', 586, /^\d{5}$/],
  ['RAL', 226, /^\d{4}$/],
  ['BS', 24, /^\d{3}$/],
  ['RLM', 21, /^\d{2}$/],
  ['ANA', 4, /^\d{3}$/],
])('%s has %i well-formed colors', (system, expectedCount, numberPattern) => {
  const expected = {
    system,
    number: expect.stringMatching(numberPattern),
    hex: expect.stringMatching(/^#[0-9A-F]{6}$/),
  };
  expect(standards.filter(standard => standard.system === system)).toEqual(
    Array(expectedCount).fill(expected),
  );
});

test('each system and number appears once', () => {
  const keys = standards.map(({ system, number }) => `${system} ${number}`);
  expect(new Set(keys).size).toBe(standards.length);
});

test('the credits carry the notice that the FS values require', () => {
  expect(credits).toContainEqual(
    expect.objectContaining({
      provides: 'standards',
      notice: expect.stringMatching(
        /Copyright 2010 Aubrey Jaffer.*consent in each case\.$/,
      ),
    }),
  );
});
