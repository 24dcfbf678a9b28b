/**
 * @param {string} code One of the codes in docs/backup.md.
 * @param {{collectionName?: string, index?: number, fieldName?: string, total?: number}} details
 */
export function createBackupError(code, details = {}) {
  const message = `Backup not readable: ${code} ${JSON.stringify(details)}`;
  return Object.assign(new Error(message), { code, details });
}
