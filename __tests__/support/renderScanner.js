import { act, screen } from '@testing-library/react-native';
import paints from '../../assets/catalog.json';
import { advanceTime, renderApp } from './renderApp';

/** A valid EAN-13 that no catalog paint has. */
export const UNKNOWN_BARCODE = '4006381333931';

export function getBarcode(catalogId) {
  return paints.find(paint => paint.id === catalogId).barcodes[0];
}

/** Renders the app, with renderApp's options, and opens the scanner from My Paints. */
export async function renderScanner(options) {
  const app = await renderApp({ ...options, tab: 'My Paints' });
  await app.press('Scan a barcode');
  await advanceTime(0);

  const getCameraProps = () =>
    screen.UNSAFE_getByType(app.services.camera.BarcodeCameraView).props;

  /** Delivers one camera frame. It does not wait for a dialog or the Paywall to close. */
  async function emitFrame(...barcodes) {
    await act(async () => {
      getCameraProps().onBarcodesScanned(barcodes);
    });
    await advanceTime(0);
  }

  /** Resolves to the stored quantities by catalog id. */
  async function readQuantities() {
    const { ownedPaints = [] } = await app.readStoredState();
    return Object.fromEntries(
      ownedPaints.map(record => [record.catalogId, record.quantity]),
    );
  }

  return { ...app, emitFrame, getCameraProps, readQuantities };
}
