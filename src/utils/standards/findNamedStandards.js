const STANDARD_PATTERN = /\b(FS|RAL|RLM|ANA|BS)(?: 381C?)? (\d+)\b/g;

/** Returns the records of `standards` whose number appears in an English paint name. */
export function findNamedStandards(name, standards) {
  return Array.from(name.matchAll(STANDARD_PATTERN)).flatMap(
    ([, system, number]) =>
      standards.filter(
        standard => standard.system === system && standard.number === number,
      ),
  );
}
