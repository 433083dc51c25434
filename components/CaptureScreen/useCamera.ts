import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera only when the user opens it. */
export function useCamera() {
  const [permission, request, refresh] = useCameraPermissions();
  const [wanted, setWanted] = useState(false);

  // The user may be coming back from system settings.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
    return () => listener.remove();
  }, [refresh]);

  return {
    isOpen: wanted && permission?.granted === true,
    denied: permission?.status === 'denied',
    open: async () => setWanted((await request()).granted),
    close: () => setWanted(false),
  };
}
