import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button in place of the navigator, unless `onBack` is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
