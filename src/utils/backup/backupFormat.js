export const BACKUP_SCHEMA_VERSION = 1;

export const BACKUP_SETTING_NAMES = ['language', 'theme', 'dropMl'];

// Above the largest export: five collections of at most 1.9 MB each.
export const MAX_BACKUP_MEGABYTES = 16;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

// The format nests 5 levels. The margin admits extra keys from other tools.
export const MAX_NESTING_DEPTH = 32;
