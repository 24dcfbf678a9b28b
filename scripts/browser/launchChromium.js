import { chromium } from 'playwright-core';
import which from 'which';

/** Launches the browser at CHROMIUM_PATH, or else the `chromium` on PATH. */
export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
}
