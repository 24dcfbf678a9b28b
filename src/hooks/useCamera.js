import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const UNAVAILABLE_STATUSES = ['denied', 'noCamera', 'failed'];

function getCameraStatus({ hasFailed, device, permission, hasRequested }) {
  if (hasFailed) {
    return 'failed';
  }
  if (device === undefined) {
    return 'loading';
  }
  if (device === null) {
    return 'noCamera';
  }
  if (permission === 'granted') {
    return 'ready';
  }
  return permission === 'requestable' && !hasRequested
    ? 'unrequested'
    : 'denied';
}

/**
 * Finds the back camera and, once `isRequired`, asks for permission to use it.
 * `status` is 'loading', 'unrequested', 'ready', 'denied', 'noCamera' or 'failed'.
 * `isActive` is false while the screen is covered or the app is not in the foreground.
 */
export function useCamera({ isRequired }) {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [device, setDevice] = useState(undefined);
  const [permission, setPermission] = useState(camera.getPermissionStatus);
  const [hasRequested, setHasRequested] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const status = getCameraStatus({
    hasFailed,
    device,
    permission,
    hasRequested,
  });

  const reportError = useCallback(() => setHasFailed(true), []);
  const clearError = useCallback(() => setHasFailed(false), []);

  const requestPermission = useCallback(async () => {
    await camera.requestPermission().catch(reportError);
    setPermission(camera.getPermissionStatus());
    setHasRequested(true);
  }, [camera, reportError]);

  useAppStateChange(appState => {
    setIsForeground(appState === 'active');
    setPermission(camera.getPermissionStatus());
  });

  useEffect(() => {
    if (status === 'loading') {
      camera.findBackCamera().then(setDevice, reportError);
    }
  }, [camera, reportError, status]);

  useEffect(() => {
    if (isRequired && status === 'unrequested') {
      requestPermission();
    }
  }, [isRequired, requestPermission, status]);

  return {
    status,
    device,
    isUnavailable: UNAVAILABLE_STATUSES.includes(status),
    isActive: status === 'ready' && isFocused && isForeground,
    canRequestPermission: permission === 'requestable',
    requestPermission,
    reportError,
    clearError,
    openSystemSettings: camera.openSystemSettings,
  };
}
