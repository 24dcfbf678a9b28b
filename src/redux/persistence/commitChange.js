import { createAction } from '@reduxjs/toolkit';

/**
 * Queues a record action, writes its result and then publishes it.
 * `dispatch(commitChange(action))` resolves to one of:
 * - `{status: 'saved', undoAction}`; undoAction also goes through commitChange
 * - `{status: 'limitExceeded', limitName}`
 * - `{status: 'refused', reason}`; reason is 'quantityTooLarge', 'noteTooLong', 'valueTooLarge' or 'invalidRecord'
 * - `{status: 'writeFailed'}`
 */
export const commitChange = createAction('persistence/commitChange');
