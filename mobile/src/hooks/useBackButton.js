import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to the component while its screen is focused. The latest mounted one wins. */
export function useBackButton(onPress) {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(() => {
    if (isFocused) onPress();
    return isFocused;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
