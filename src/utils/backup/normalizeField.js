// Converts a value as another program may write it to the form that the record rules expect.
// A value that cannot be converted is returned unchanged, for those rules to reject.

const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

function normalizeHex(value) {
  return typeof value === 'string' ? value.toUpperCase() : value;
}

function normalizeTimestamp(value) {
  const match = typeof value === 'string' && DATE_TIME_PATTERN.exec(value);
  if (!match) {
    return value;
  }
  const [
    ,
    date,
    time,
    seconds = '00',
    fraction = '',
    offsetHours = '+00',
    offsetMinutes = '00',
  ] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  // Engines agree on this one format only. toJSON gives null for an invalid date.
  return new Date(
    `${date}T${time}:${seconds}.${milliseconds}${offsetHours}:${offsetMinutes}`,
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
  note: value => value ?? '',
};

export function normalizeField(fieldName, value) {
  return fieldName in NORMALIZERS ? NORMALIZERS[fieldName](value) : value;
}
