import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { device } from './device';
import { files } from './files';
import { createLinks } from './links';
import { createLocation } from './location';
import MapLine from './map/MapLine';
import MapMarker from './map/MapMarker';
import MapView from './map/MapView';
import { createNetwork } from './network';
import { createPush } from './push';
import { secureStorage } from './secureStorage';

export { defineLocationTask } from './location';

/** Everything that the app needs from the device. */
export const nativeAdapters = {
  appState,
  createId: randomUUID,
  device,
  files,
  keyValueStorage: AsyncStorage,
  links: createLinks(),
  location: createLocation(),
  map: { MapView, MapMarker, MapLine },
  network: createNetwork(),
  push: createPush(),
  secureStorage,
  // A store's adapter has `purchaseSubscription(orgId)`, which resolves to a receipt for the server
  // to verify, or to null if the user cancels. Without one, Settings shows the state only.
  storeBilling: null,
};
