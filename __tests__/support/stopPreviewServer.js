export default function stopPreviewServer() {
  globalThis.previewServer.stop();
}
