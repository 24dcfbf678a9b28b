// Converts a value as another program may write it to the form that the record rules expect.
// A value that cannot be converted is returned unchanged or as null, for those rules to reject.
import { isTimestamp } from '../records/fieldRules';

// ISO 8601, with or without separators. Everything after the date is optional.
const DATE = String.raw`(\d{4})-?(\d\d)-?(\d\d)`;
const TIME = String.raw`(\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?`;
const ZONE = String.raw`(Z)|([+-]\d\d):?(\d\d)?`;
const TIMESTAMP_PATTERN = new RegExp(
  `^${DATE}(?:[T ]${TIME} ?(?:${ZONE})?)?$`,
  'i',
);

function normalizeHex(value) {
  return typeof value === 'string'
    ? value.toUpperCase().replace(/^#?/, '#')
    : value;
}

// Date reads February 30 as March 2, and on Hermes month 13 as January.
function isCalendarDate(date) {
  return new Date(`${date}T00:00:00.000Z`).toJSON()?.startsWith(date);
}

/** A timestamp without a zone is in local time. */
function normalizeTimestamp(value) {
  if (isTimestamp(value) && new Date(value).toJSON() === value) {
    return value;
  }
  const match = typeof value === 'string' && TIMESTAMP_PATTERN.exec(value);
  if (!match) {
    return value;
  }
  const date = match.slice(1, 4).join('-');
  if (!isCalendarDate(date)) {
    return null;
  }
  const [hours = '00', minutes = '00', seconds = '00', fraction = ''] =
    match.slice(4, 8);
  const [utcMark = '', offsetHours, offsetMinutes = '00'] = match.slice(8);
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const zone = offsetHours
    ? `${offsetHours}:${offsetMinutes}`
    : utcMark.toUpperCase();
  // Engines agree on this one format only. toJSON gives null for an invalid date.
  return new Date(
    `${date}T${hours}:${minutes}:${seconds}.${milliseconds}${zone}`,
  ).toJSON();
}

function normalizeComponents(value) {
  return Array.isArray(value)
    ? value.map(component => ({
        catalogId: component?.catalogId,
        percent: component?.percent,
      }))
    : value;
}

const NORMALIZERS = {
  hex: normalizeHex,
  targetHex: normalizeHex,
  addedAt: normalizeTimestamp,
  createdAt: normalizeTimestamp,
  exportedAt: normalizeTimestamp,
  updatedAt: normalizeTimestamp,
  components: normalizeComponents,
};

export function normalizeField(fieldName, value) {
  return fieldName in NORMALIZERS ? NORMALIZERS[fieldName](value) : value;
}
