import { createId } from './createId.js';
import { createFakeDevice } from './device.js';
import { createFakeFiles } from './files.js';
import { createFakeAppState, createFakeNetwork } from './lifecycle.js';
import { createFakeLinks } from './links.js';
import { createFakeLocation } from './location.js';
import { createFakeMap } from './map/index.js';
import { createFakePush } from './push.js';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage.js';
import { createFakeStoreBilling } from './storeBilling.js';

export { createFakeKeyValueStorage, createFakeSecureStorage };

/**
 * Returns in-memory counterparts of `nativeAdapters`. Each also has controls and records for tests.
 * To simulate an app restart, pass the previous `secureStorage` and `keyValueStorage`.
 */
export function createFakeAdapters(overrides = {}) {
  return {
    appState: createFakeAppState(),
    createId,
    device: createFakeDevice(),
    files: createFakeFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    storeBilling: createFakeStoreBilling(),
    ...overrides,
  };
}
