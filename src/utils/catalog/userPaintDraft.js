import { parseColorInput } from '../color/parseColorInput';
import { validateName } from '../input/validateName';
import { MAX_NAME_LENGTH } from '../records/limits';
import { normalizeMaker } from './makers';

const CODE_PATTERN = /^\S*[\d０-９]\S*$/;

/** Returns the form's values for userPaint or, for a new paint, for the query that found nothing. */
export function createUserPaintDraft(userPaint, query = '') {
  if (userPaint) {
    const { maker, code, name, hex, solvent, finish } = userPaint;
    return { maker, code, name, colorText: hex, solvent, finish };
  }
  const text = query.trim();
  const isCode = CODE_PATTERN.test(text);
  return {
    maker: '',
    code: isCode ? text : '',
    name: isCode ? '' : text,
    colorText: '',
    solvent: null,
    finish: null,
  };
}

function validateOptionalName(text) {
  return text.trim() === '' ? null : validateName(text, MAX_NAME_LENGTH);
}

/**
 * Converts the form's values to UserPaint fields.
 * @returns {{fields: object, errors: object, isValid: boolean}} errors maps maker, code, name
 *   and color to 'empty', 'tooLong', an error of parseColorInput, or null.
 */
export function parseUserPaintDraft(draft) {
  const { maker, code, name, colorText, solvent, finish } = draft;
  const { hex, error: colorError } = parseColorInput(colorText);
  const errors = {
    maker: validateOptionalName(maker),
    code: validateOptionalName(code),
    name: validateName(name, MAX_NAME_LENGTH),
    color: hex === null ? (colorError ?? 'empty') : null,
  };
  return {
    fields: {
      maker: normalizeMaker(maker),
      code: code.trim(),
      name: name.trim(),
      hex,
      solvent,
      finish,
    },
    errors,
    isValid: Object.values(errors).every(error => error === null),
  };
}
