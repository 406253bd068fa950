import { hasCoordinates } from '@ridebell/domain';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const APP_SCHEME = 'ridebell';

function createNavigationUrl(place) {
  const destination = hasCoordinates(place)
    ? `${place.lat},${place.lng}`
    : encodeURIComponent(place.address || place.label);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `geo:0,0?q=${destination}`;
}

function createPhoneUrl(number) {
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

function parseAppUrl(url) {
  const { scheme, hostname, path, queryParams } = Linking.parse(url);
  // In `ridebell://link`, the first path segment is parsed as the host name.
  const segments = scheme === APP_SCHEME ? [hostname, path] : [path];
  return { path: segments.filter(Boolean).join('/'), queryParams };
}

export function createLinks() {
  let isLaunchUrlDelivered = false;

  return {
    async openSettings() {
      await Linking.openSettings();
    },

    async openNavigation(place) {
      await Linking.openURL(createNavigationUrl(place));
    },

    async callPhone(number) {
      await Linking.openURL(createPhoneUrl(number));
    },

    createAppUrl(path, queryParams) {
      return Linking.createURL(path, { queryParams });
    },

    /** Calls `listener({ path, queryParams })` for each opened URL, and once for the launch URL. */
    subscribeToAppUrls(listener) {
      let isSubscribed = true;

      function deliverUrl(url) {
        const appUrl = parseAppUrl(url);
        // Expo Go and development builds launch the app with a URL that has no path.
        if (appUrl.path) listener(appUrl);
      }

      Linking.getInitialURL().then((launchUrl) => {
        if (!launchUrl || !isSubscribed || isLaunchUrlDelivered) return;
        isLaunchUrlDelivered = true;
        deliverUrl(launchUrl);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));

      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
