import { startPreview } from '../../scripts/browser/startPreview';

export default async function startPreviewServer() {
  globalThis.previewServer = await startPreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
