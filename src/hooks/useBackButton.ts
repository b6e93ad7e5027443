// Takes Android's back button while the component is mounted. The latest to mount goes first.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
