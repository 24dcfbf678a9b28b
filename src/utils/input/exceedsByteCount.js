const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Reports whether text is longer than maxByteCount in UTF-8. It encodes text only when its length does not decide. */
export function exceedsByteCount(text, maxByteCount) {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) {
    return false;
  }
  return (
    text.length > maxByteCount ||
    new TextEncoder().encode(text).length > maxByteCount
  );
}
