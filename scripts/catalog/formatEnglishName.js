const ABBREVIATIONS = new Set(
  `ADC AE AII AMT ANA APC BS BSC CARC DAK DG FS IAF IDF II III IJA IJN IV KHV
  LAF LRDG MERDEC NATO OEF OIF PFI PRU RAF RAL RLM SCC SLA SP SS UK US USA USAF
  USMC USN UV WWI WWII XB ZB`.split(/\s+/),
);
const MINOR_WORDS = new Set(['and', 'de', 'for', 'of', 'the', 'to']);

function capitalizeWord(word) {
  return word[0].toUpperCase() + word.slice(1);
}

// Applied in order, after each word has been capitalized.
const REPLACEMENTS = [
  [
    /\b(FS|RAL|RLM|ANA|BSC?)[ -]?(?=\d)/gi,
    (_, system) => `${system.toUpperCase()} `,
  ],
  [/\bBS 381C[ /]/i, 'BS 381C '],
  [/\b(4B[O0]|[67]K|3B|PC1[02]|S\.C\.C\.)(?!\w)/gi, text => text.toUpperCase()],
  [/\b4B0\b/, '4BO'],
  [
    /\b(A-\d\d|No\.1|686)([a-z])\b/g,
    (_, number, letter) => number + letter.toUpperCase(),
  ],
  [/(\d) ?ml\b/i, '$1 ml'],
  [/\bMig-/, 'MiG-'],
  [/\bMr /, 'Mr. '],
  [/\bSea(gray|blue)\b/, (_, color) => `Sea ${capitalizeWord(color)}`],
  [/\bNeutRAL\b/, 'Neutral'],
  [/[“”]/g, '"'],
  [/’/g, "'"],
];

function formatWord(word, index, name) {
  if (ABBREVIATIONS.has(word.toUpperCase())) {
    return word.toUpperCase();
  }
  const isMinor =
    name[index - 1] === ' ' && MINOR_WORDS.has(word.toLowerCase());
  return isMinor ? word.toLowerCase() : capitalizeWord(word);
}

/** Gives a name title case, upper-case abbreviations and spaced standards. */
export function formatEnglishName(sourceName) {
  const titleCaseName = sourceName.replace(
    /(?<=^|[\s(/"“-])\p{L}+/gu,
    formatWord,
  );
  return REPLACEMENTS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    titleCaseName,
  );
}
