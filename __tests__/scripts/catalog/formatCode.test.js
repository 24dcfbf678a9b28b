import { formatCode } from '../../../scripts/catalog/formatCode';

test.each([
  ['mr-hobby', 'Mr Color', '33', 'C33'],
  ['mr-hobby', 'Mr Metal Color', '211', 'MC211'],
  ['mr-hobby', 'Mr Color Spray', 'SP2', 'S2'],
  ['mr-hobby', 'Mr Color Gundam Color', 'UG5', 'UG05'],
  ['mr-hobby', 'Aqueous Hobby Color', 'H12', 'H12'],
  ['revell', 'Aqua Color - Matt', '36105', '05'],
  ['revell', 'Email Color - Silk', '32302', '302'],
  ['revell', 'Auxiliaries', '39612', '39612'],
  ['humbrol', 'Humbrol Aerosol Sprays', 'S56', '56'],
  ['ammo-mig', 'Acrylics', 'AMIG0022', 'A.MIG-0022'],
  ['army-painter', 'Warpaints Fanatic', 'WP3032P', 'WP3032'],
  ['warhammer-colour', 'Base', '99189950289', ''],
])('formats %s %s %s as "%s"', (sourceFile, range, code, expected) => {
  expect(formatCode({ sourceFile, range, code })).toBe(expected);
});
