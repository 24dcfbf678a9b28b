import '../support/nativeModules/installNativeModules';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../../app.json';
import ja from '../../assets/locales/ja.json';
import { createFakeStoreAccount } from '../../dev/services/createFakeStoreAccount';
import { resetIapModule } from '../support/nativeModules/iapModule';
import { advanceTime, setUpUserActions } from '../support/userActions';

const INTL_APIS_MISSING_FROM_HERMES = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

let account;
let app;
let getRoot;
let registeredName;

function setDeviceLanguage(languageTag) {
  NativeModules.RNLocalize.getLocales.mockReturnValue([{ languageTag }]);
}

beforeAll(() => {
  INTL_APIS_MISSING_FROM_HERMES.forEach(name => delete Intl[name]);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  [registeredName, getRoot] = registerComponent.mock.lastCall;
});

beforeEach(async () => {
  app = setUpUserActions();
  await createAsyncStorage('tintbench').clear();
  setDeviceLanguage('en-US');
  account = createFakeStoreAccount();
  resetIapModule(account);
});

async function launchApp() {
  const Root = getRoot();
  render(<Root />);
  await advanceTime(0);
}

async function launchPastNotice() {
  await launchApp();
  await app.press('Get started');
}

test('registers the component that the native projects start', () => {
  expect(registeredName).toBe(appName);
});

test('opens on Mix after the first-launch notice', async () => {
  await launchPastNotice();

  expect(await screen.findByRole('tab', { name: 'Mix' })).toBeSelected();
});

test('reads its stored settings at the next launch', async () => {
  await launchPastNotice();
  screen.unmount();

  await launchApp();

  expect(await screen.findByRole('tab', { name: 'Mix' })).toBeOnTheScreen();
});

test("starts in the device's language", async () => {
  setDeviceLanguage('ja-JP');

  await launchApp();

  expect(
    screen.getByRole('button', { name: ja.notice.start }),
  ).toBeOnTheScreen();
});

test("shows the native project's version in Settings", async () => {
  await launchPastNotice();

  await app.openTab('Settings');

  expect(screen.getByText(/1\.2\.3/)).toBeOnTheScreen();
});

test('finishes a purchase that was paid while the app was closed', async () => {
  account.purchase = {
    purchaseId: '1',
    status: 'purchased',
    installId: 'earlier-install',
    isFinished: false,
  };

  await launchApp();

  expect(account.purchase.isFinished).toBe(true);
});
