import { listAllPaintIds, listPaintIds } from './listPaintIds';

/**
 * Adds the device's user paints that the backup lacks but that its records or the current mix
 * refer to, so that they resolve after Replace. They are added as deleted, which hides them unless
 * they are owned, and with an unchanged updatedAt, so Merge keeps the device's version.
 */
export function retainUserPaints(backup, { userPaints, mix }) {
  if (userPaints.length === 0) {
    return backup;
  }
  const missingIds = new Set([
    ...listAllPaintIds(backup),
    ...listPaintIds(mix),
  ]);
  backup.userPaints.forEach(({ id }) => missingIds.delete(id));
  const retainedPaints = userPaints
    .filter(({ id }) => missingIds.has(id))
    .map(paint => ({ ...paint, isDeleted: true }));
  return { ...backup, userPaints: [...backup.userPaints, ...retainedPaints] };
}
