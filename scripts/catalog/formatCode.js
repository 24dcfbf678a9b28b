// [sourceFile, sourceRange pattern, code pattern, replacement]
const CODE_RULES = [
  ['mr-hobby', /^Mr Color$/, /^(?=\d)/, 'C'],
  ['mr-hobby', /^Mr Metal Color$/, /^(?=\d)/, 'MC'],
  ['mr-hobby', /^Mr Color Spray$/, /^SP/, 'S'],
  ['mr-hobby', /Gundam Color$/, /^UG(?=\d$)/, 'UG0'],
  ['humbrol', /Sprays/, /^S(?=\d)/, ''],
  // Revell's item numbers 36105 and 36302 are the colors 05 and 302.
  ['revell', /Color - /, /^3[246]1?(?=\d{2,3}$)/, ''],
  ['ammo-mig', /./, /^AMIG/, 'A.MIG-'],
  ['army-painter', /./, /P$/, ''],
  // These paints are known by name; the source gives an 11-digit stock number.
  ['warhammer-colour', /./, /.*/, ''],
  ['citadel-colour', /./, /.*/, ''],
];

/** Returns the code of a source product as it is printed on the bottle. */
export function formatCode({ sourceFile, range, code }) {
  const rule = CODE_RULES.find(
    ([file, rangePattern]) => file === sourceFile && rangePattern.test(range),
  );
  return rule ? code.replace(rule[2], rule[3]) : code;
}
