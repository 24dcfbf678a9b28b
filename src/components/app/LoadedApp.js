import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useBillingConnection } from '../../hooks/useBillingConnection';
import { useCatalogIndexing } from '../../hooks/useCatalogIndexing';
import { flushInterfaceState } from '../../redux/persistence/flushInterfaceState';
import { selectSettings } from '../../redux/settingsSlice';
import { RootNavigator } from '../navigation/RootNavigator';
import { FirstLaunchNotice } from '../settings/FirstLaunchNotice';
import { CrashScreen } from './CrashScreen';
import { InterfaceProviders } from './InterfaceProviders';

export function LoadedApp() {
  const dispatch = useDispatch();
  const { language, theme, hasSeenNotice } = useSelector(selectSettings);

  useCatalogIndexing();
  useBillingConnection();
  useAppStateChange(() => dispatch(flushInterfaceState()));

  return (
    <InterfaceProviders language={language} theme={theme}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {hasSeenNotice ? <RootNavigator /> : <FirstLaunchNotice />}
      </ErrorBoundary>
    </InterfaceProviders>
  );
}
