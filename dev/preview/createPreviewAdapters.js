import {
  createFakeAdapters,
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from '../fakes/phone';
import { createBrowserFiles } from './browserFiles';

/** The fake adapters, backed by the browser. Storage is per tab, so each tab has its own session. */
export function createPreviewAdapters() {
  const adapters = createFakeAdapters({
    files: createBrowserFiles(),
    keyValueStorage: createFakeKeyValueStorage(window.sessionStorage),
    secureStorage: createFakeSecureStorage(window.sessionStorage),
  });

  window.addEventListener('online', () => adapters.network.setOnline(true));
  window.addEventListener('offline', () => adapters.network.setOnline(false));

  return adapters;
}
