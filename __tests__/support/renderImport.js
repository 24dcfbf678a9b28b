import { advanceTime, renderApp } from './renderApp';

/** Opens Import backup from Settings and picks a file that holds `text`. */
export async function pickBackupFile({ press, services }, text) {
  services.files.fileToPick = { fileName: 'backup.json', text };
  await press('Import backup');
  await press('Choose file');
  await advanceTime(100);
}

/** `options` are those of renderApp. */
export async function renderImport(text, options) {
  const app = await renderApp({ tab: 'Settings', ...options });
  await pickBackupFile(app, text);
  return app;
}
