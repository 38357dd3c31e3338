import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` instead of leaving the screen, unless it is null. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
