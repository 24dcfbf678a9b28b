import paints from '../../../assets/catalog.json';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';

const UNKNOWN_BARCODE = '4006381333931';

const getBarcode = id => paints.find(paint => paint.id === id).barcodes[0];

function createScene(name, query, prepare) {
  return {
    name: `scanner-${name}`,
    query,
    async prepare(app) {
      await app.openTab('myPaints');
      await app.press(app.t('inventory.scan'));
      await prepare?.(app);
    },
  };
}

async function scanBarcode({ fill, page }, barcode) {
  await fill('Preview barcode', barcode);
  await page.keyboard.press('Enter');
}

const scanPaint = (app, id) => scanBarcode(app, getBarcode(id));

async function checkBarcode(app, barcode) {
  await app.press(app.t('scanner.mode.check'), 'radio');
  await scanBarcode(app, barcode);
}

export const scenes = [
  createScene('ready', 'data=sample'),
  createScene('added', 'data=sample', async app => {
    await app.press(app.t('scanner.torch'), 'switch');
    await scanPaint(app, PAINT_IDS.XF60);
  }),
  createScene('undone', 'data=sample', async app => {
    await scanPaint(app, PAINT_IDS.C35);
    await app.press(app.t('common.undo'));
  }),
  createScene('not-added', 'data=sample&failure=writeError', async app => {
    await scanPaint(app, PAINT_IDS.XF60);
    await app.press(app.t('common.cancel'));
  }),
  createScene('unknown', 'data=sample', app =>
    scanBarcode(app, UNKNOWN_BARCODE),
  ),
  createScene('check-owned', 'data=sample', app =>
    checkBarcode(app, getBarcode(PAINT_IDS.C1)),
  ),
  createScene('check-out', 'data=sample', app =>
    checkBarcode(app, getBarcode(PAINT_IDS.C13)),
  ),
  createScene('check-not-owned', 'data=sample', app =>
    checkBarcode(app, getBarcode(PAINT_IDS.C117)),
  ),
  createScene('check-similar', 'data=sample', app =>
    checkBarcode(app, getBarcode('tamiya/flat-white-enamels-flat')),
  ),
  createScene('check-unknown', 'data=sample', app =>
    checkBarcode(app, UNKNOWN_BARCODE),
  ),
  createScene('denied', 'data=sample&failure=cameraDenied'),
  createScene('no-camera', 'data=sample&failure=noCamera'),
  createScene('camera-error', 'data=sample&failure=cameraError'),
];
