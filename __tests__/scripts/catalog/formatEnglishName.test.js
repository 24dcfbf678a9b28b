import { formatEnglishName } from '../../../scripts/catalog/formatEnglishName';

test.each([
  ['Flat black', 'Flat Black'],
  ['Semi-gloss clear', 'Semi-Gloss Clear'],
  ['Rlm76 Light Blue', 'RLM 76 Light Blue'],
  ['Ijn Medium Grey', 'IJN Medium Grey'],
  ['Gray Fs36375', 'Gray FS 36375'],
  ['Green FS-34092', 'Green FS 34092'],
  ['Dark Seagray Bs381c/638', 'Dark Sea Gray BS 381C 638'],
  ['Russian Green 4bo', 'Russian Green 4BO'],
  ['Primer For nylon', 'Primer for Nylon'],
  ['Mr Color Thinner 110ml', 'Mr. Color Thinner 110 ml'],
  ["Bugman's glow", "Bugman's Glow"],
  ['Natural Coral 2', 'Natural Coral 2'],
])('formats "%s" as "%s"', (sourceName, expected) => {
  expect(formatEnglishName(sourceName)).toBe(expected);
});
