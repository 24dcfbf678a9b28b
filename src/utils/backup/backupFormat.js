export const BACKUP_SCHEMA_VERSION = 1;

export const BACKUP_LIST_NAMES = [
  'ownedPaints',
  'shoppingItems',
  'customColors',
  'userPaints',
  'barcodeLinks',
];

export const BACKUP_SETTING_NAMES = ['language', 'theme', 'dropMl'];

/** Builds an object that holds getValue(listName) for every record list. */
export function mapBackupLists(getValue) {
  return Object.fromEntries(
    BACKUP_LIST_NAMES.map(listName => [listName, getValue(listName)]),
  );
}
