import { countCharacters } from './countCharacters';

/** @returns {'empty' | 'tooLong' | null} The error code for the trimmed text. */
export function validateName(text, maxLength) {
  const characterCount = countCharacters(text.trim());
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > maxLength ? 'tooLong' : null;
}
