import { hasCoordinates } from '@ridebell/domain';
import { createBufferedEmitter } from './emitter.js';

const APP_URL_PREFIX = 'ridebell://';

export function createFakeLinks() {
  const appUrlEmitter = createBufferedEmitter();
  const openedUrls = [];

  return {
    async openSettings() {
      openedUrls.push('app-settings:');
    },
    async openNavigation(place) {
      openedUrls.push(`geo:${hasCoordinates(place) ? `${place.lat},${place.lng}` : place.address}`);
    },
    async callPhone(number) {
      openedUrls.push(`tel:${number}`);
    },
    createAppUrl(path, queryParams = {}) {
      const query = new URLSearchParams(queryParams).toString();
      return `${APP_URL_PREFIX}${path}${query && `?${query}`}`;
    },
    subscribeToAppUrls: appUrlEmitter.subscribe,

    // Controls and records

    /** Opens a URL from `createAppUrl`. Before the app subscribes, it is the launch URL. */
    emitAppUrl(url) {
      const [path, query = ''] = url.slice(APP_URL_PREFIX.length).split('?');
      appUrlEmitter.emit({ path, queryParams: Object.fromEntries(new URLSearchParams(query)) });
    },
    openedUrls,
  };
}
