import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStateEntries } from '../../dev/sampleData/createSampleEntries';
import { createMemoryFileService } from '../../dev/services/createMemoryFileService';
import { createMemoryKeyValueStore } from '../../dev/services/createMemoryKeyValueStore';
import { createStandInServices } from '../../dev/services/createStandInServices';
import { App } from '../../src/App';
import { loadStoredState } from '../../src/redux/persistence/loadStoredState';
import { advanceTime, setUpUserActions } from './userActions';

export { advanceTime };

/**
 * Renders the whole app on stand-in services, with fake timers.
 * @param {object} [options.state] Stored state by state key; `entries` supplies raw storage instead.
 * @param {string[]} [options.failures] Failure names. The returned Set can be changed later.
 * @param {string} [options.tab] The label of the tab to open.
 * @param {object} [options.services] Replacements for individual services.
 * @param {Function} [options.wrapper] A component to render around the app, such as a Profiler.
 */
export async function renderApp({
  state = {},
  isPremium = false,
  entries = createStateEntries(state, { isPremium }),
  failures: failureNames = [],
  languageTags = ['en-US'],
  tab,
  services: serviceOverrides,
  wrapper,
} = {}) {
  const userActions = setUpUserActions();
  const failures = new Set(failureNames);
  const keyValueStore = createMemoryKeyValueStore({ entries, failures });
  const services = {
    ...createStandInServices({ keyValueStore, failures, languageTags }),
    files: createMemoryFileService({ failures }),
    GradientView: View,
    ...serviceOverrides,
  };

  async function launchApp() {
    render(<App services={services} />, { wrapper });
    await advanceTime(0);
  }

  async function restartApp() {
    await advanceTime(1000);
    screen.unmount();
    await launchApp();
  }

  async function readStoredState() {
    return (await loadStoredState(services.storage)).state;
  }

  await launchApp();
  if (tab) {
    await userActions.openTab(tab);
  }
  return {
    ...userActions,
    services,
    failures,
    keyValueStore,
    readStoredState,
    restartApp,
  };
}
