import { render } from '@testing-library/react-native';
import { createMemoryKeyValueStore } from '../../dev/services/createMemoryKeyValueStore';
import { createStandInServices } from '../../dev/services/createStandInServices';
import { InterfaceProviders } from '../../src/components/app/InterfaceProviders';
import { ServicesContext } from '../../src/hooks/useServices';
import { setUpUserActions } from './userActions';

/** Renders a design-system component with theme, language and services, but no store or navigator. */
export function renderComponent(element) {
  const userActions = setUpUserActions();
  const services = createStandInServices({
    keyValueStore: createMemoryKeyValueStore(),
    failures: new Set(),
    languageTags: ['en-US'],
  });
  render(
    <ServicesContext value={services}>
      <InterfaceProviders>{element}</InterfaceProviders>
    </ServicesContext>,
  );
  return userActions;
}
