import { countCharacters } from '../input/countCharacters';
import { validateName } from '../input/validateName';
import { isValidRatio } from '../ratios/isValidRatio';
import { MAX_NAME_LENGTH } from './limits';

const HEX_PATTERN = /^#[0-9A-F]{6}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const BARCODE_PATTERN = /^(\d{8}|\d{13})$/;

export const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isIdentifier = value => isString(value) && value !== '';
export const isHex = value => isString(value) && HEX_PATTERN.test(value);
export const isBarcode = value =>
  isString(value) && BARCODE_PATTERN.test(value);
export const isTimestamp = value =>
  isString(value) && TIMESTAMP_PATTERN.test(value);
export const isName = value =>
  isString(value) && validateName(value, MAX_NAME_LENGTH) === null;
export const isOptionalName = value =>
  isString(value) && countCharacters(value.trim()) <= MAX_NAME_LENGTH;

export const allowNull = isValid => value => value === null || isValid(value);
export const requireOneOf = values => value => values.includes(value);
export const requireArrayOf = isValid => value =>
  Array.isArray(value) && value.every(isValid);
export const requireNumber = (min, max) => value =>
  Number.isFinite(value) && value >= min && value <= max;
export const requireInteger = (min, max) => value =>
  Number.isInteger(value) && value >= min && value <= max;

export const isComponentList = components =>
  isValidRatio({ components, lockedIds: [] });
