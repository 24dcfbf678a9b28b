import '../support/nativeModules/installNativeModules';
import { createMemoryFileService } from '../../dev/services/createMemoryFileService';
import { createPreviewServices } from '../../dev/services/createPreviewServices';
import { createPhoneServices } from '../../src/services/createPhoneServices';

global.navigator = { languages: ['en-US'] };

const phoneServices = createPhoneServices();
const previewServices = createPreviewServices(new Map([['data', 'empty']]));

// Stand-ins also expose data for tests to inspect, such as the store account.
function listMethodNames(service) {
  return Object.keys(service)
    .filter(name => typeof service[name] === 'function')
    .sort();
}

function describeShape(services) {
  return Object.fromEntries(
    Object.entries(services).map(([name, service]) => [
      name,
      { type: typeof service, methodNames: listMethodNames(service) },
    ]),
  );
}

test('the preview has the services and methods of the phone', () => {
  expect(describeShape(previewServices)).toEqual(describeShape(phoneServices));
});

test('the preview has the appInfo fields of the phone', () => {
  expect(Object.keys(previewServices.appInfo)).toEqual(
    Object.keys(phoneServices.appInfo),
  );
});

test("the tests' file service has the methods of the phone's", () => {
  expect(listMethodNames(createMemoryFileService())).toEqual(
    listMethodNames(phoneServices.files),
  );
});
