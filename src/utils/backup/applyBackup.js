import { mapCollections } from '../records/schemas';
import { mergeCollection } from './mergeCollection';

function mergeBackup(state, backup) {
  return {
    ...state,
    ...mapCollections(name => mergeCollection(name, state[name], backup[name])),
  };
}

function replaceWithBackup(state, backup) {
  return {
    ...state,
    ...mapCollections(name => backup[name]),
    settings: { ...state.settings, ...backup.settings },
  };
}

/**
 * Computes the state that results from importing a parsed backup.
 * @param {'replace' | 'merge'} mode
 */
export function applyBackup(state, backup, mode) {
  return mode === 'replace'
    ? replaceWithBackup(state, backup)
    : mergeBackup(state, backup);
}
