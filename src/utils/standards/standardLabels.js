/** Each system's full name, in listing order. */
export const STANDARD_SYSTEM_NAMES = {
  RLM: 'RLM',
  FS: 'FS 595',
  RAL: 'RAL',
  BS: 'BS 381C',
  ANA: 'ANA',
};

export const STANDARD_SYSTEMS = Object.keys(STANDARD_SYSTEM_NAMES);

/** Returns the standard as modelers write it, such as "FS 36375" or "BS 637". It is also its id. */
export function getStandardId({ system, number }) {
  return `${system} ${number}`;
}

export function findStandard(standards, standardId) {
  return standards.find(standard => getStandardId(standard) === standardId);
}
