import { useCallback, useEffect, useState } from 'react';
import { createStore } from '../redux/createStore';
import { loadStoredState } from '../redux/persistence/loadStoredState';
import { useServices } from './useServices';

/**
 * Reads the stored state. `result` is undefined until the first read ends. `store` exists only
 * when the state was readable, so that nothing can overwrite unreadable data.
 */
export function useLaunch() {
  const services = useServices();
  const [launchState, setLaunchState] = useState({});

  const launchApp = useCallback(async () => {
    const result = await loadStoredState(services.storage);
    const store =
      result.status === 'loaded'
        ? createStore({ services, preloadedState: result.state })
        : null;
    setLaunchState({ result, store });
  }, [services]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  return { ...launchState, launchApp };
}
