import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Mounting a Google map in a build without an API key crashes natively. Expo Go needs no key. */
export function isMapAvailable() {
  return isRunningInExpoGo() || Constants.expoConfig.extra.hasGoogleMapsApiKey[Platform.OS];
}

/** Expo Go on iOS has only Apple Maps. Every other runtime uses Google Maps. */
export function usesAppleMaps() {
  return isRunningInExpoGo() && Platform.OS === 'ios';
}

export function usesGoogleMapsOnIos() {
  return Platform.OS === 'ios' && !usesAppleMaps();
}
