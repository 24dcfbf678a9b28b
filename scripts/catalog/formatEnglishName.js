export function formatEnglishName(name) {
  return name.replace(
    /(^|[\s(/-])([a-z])/g,
    (_, start, letter) => start + letter.toUpperCase(),
  );
}
