import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { InterfaceProviders } from './components/app/InterfaceProviders';
import { LaunchBackground } from './components/app/LaunchBackground';
import { LoadedApp } from './components/app/LoadedApp';
import { RecoveryScreen } from './components/recovery/RecoveryScreen';
import { useLaunch } from './hooks/useLaunch';
import { ServicesContext } from './hooks/useServices';

function AppContent() {
  const { result, store, launchApp } = useLaunch();

  if (store) {
    return (
      <Provider store={store}>
        <LoadedApp />
      </Provider>
    );
  }
  return (
    <InterfaceProviders>
      {result ? (
        <RecoveryScreen result={result} onRetry={launchApp} />
      ) : (
        <LaunchBackground />
      )}
    </InterfaceProviders>
  );
}

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <AppContent />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
