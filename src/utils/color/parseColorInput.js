import { normalizeInput } from '../input/normalizeInput';
import { formatHex } from './hex';

const HEX_PATTERN = /^#?\s*([0-9A-F]{6})$/i;
const HEX_PREFIX_PATTERN = /^#?[0-9A-F]{0,5}$/i;
const RGB_FUNCTION_PATTERN = /^rgb\s*\(?|\)$/gi;
const RGB_SEPARATOR = /[\s,、;/]+/;
const MAX_CHANNEL_VALUE = 255;

function splitChannels(text) {
  return text
    .replace(RGB_FUNCTION_PATTERN, '')
    .split(RGB_SEPARATOR)
    .filter(Boolean);
}

function isValidChannel(text) {
  return /^\d{1,3}$/.test(text) && Number(text) <= MAX_CHANNEL_VALUE;
}

/**
 * Parses "#RRGGBB", "RRGGBB", "R, G, B" or "rgb(R, G, B)".
 * @returns {{hex: string | null, error: 'invalidHex' | 'invalidRgb' | null}}
 *   Both are null for blank text.
 */
export function parseColorInput(text) {
  const normalizedText = normalizeInput(text);
  if (normalizedText === '') {
    return { hex: null, error: null };
  }

  const hexMatch = HEX_PATTERN.exec(normalizedText);
  if (hexMatch) {
    return { hex: `#${hexMatch[1].toUpperCase()}`, error: null };
  }

  const channelTexts = splitChannels(normalizedText);
  if (channelTexts.length === 3 && channelTexts.every(isValidChannel)) {
    const [r, g, b] = channelTexts.map(Number);
    return { hex: formatHex({ r, g, b }), error: null };
  }

  const isRgbAttempt =
    channelTexts.length > 1 && !normalizedText.startsWith('#');
  return { hex: null, error: isRgbAttempt ? 'invalidRgb' : 'invalidHex' };
}

/** Tests whether text is the start of a valid color, such as "#1A2" or "26, 43,". */
export function isIncompleteColorInput(text) {
  const normalizedText = normalizeInput(text);
  const channelTexts = splitChannels(normalizedText);
  return (
    HEX_PREFIX_PATTERN.test(normalizedText) ||
    (channelTexts.length < 3 && channelTexts.every(isValidChannel))
  );
}
