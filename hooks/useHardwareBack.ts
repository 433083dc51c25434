import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to the caller while it is mounted. */
export function useHardwareBack(onBack: () => void) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
