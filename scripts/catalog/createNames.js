import { Converter } from 'opencc-js';
import { formatEnglishName } from './formatEnglishName';

const convertToTraditionalChinese = Converter({ from: 'cn', to: 'tw' });

/** Evens out character widths and the spacing around parentheses. */
function formatCjkName(name) {
  return name
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ \(/g, '(')
    .trim();
}

/** Builds a paint's `names`, leaving out the languages that have none. */
export function createNames({ englishName, japaneseName, chineseName }) {
  const names = { en: formatEnglishName(englishName) };
  if (japaneseName) {
    names.ja = formatCjkName(japaneseName);
  }
  if (chineseName) {
    names['zh-Hans'] = formatCjkName(chineseName);
    names['zh-Hant'] = convertToTraditionalChinese(names['zh-Hans']);
  }
  return names;
}

/** Replaces each `text` of `nameCorrections` in the name of its `language`. */
export function correctNames(names, nameCorrections) {
  const correctedNames = { ...names };
  for (const { language, text, replacement } of nameCorrections) {
    correctedNames[language] &&= correctedNames[language].replace(
      text,
      replacement,
    );
  }
  return correctedNames;
}
