import Constants from 'expo-constants';

const DEFAULT_API_PORT = 3000;

/** Returns the server's base URL, without a trailing slash. */
export function getApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (configuredUrl) return parseApiUrl(configuredUrl);

  // On a phone `localhost` is the phone itself; `hostUri` holds the dev server's LAN address.
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri) return getDevelopmentApiUrl(new URL(`http://${hostUri}`).hostname);

  throw new Error(
    'EXPO_PUBLIC_API_URL is not set: a build without a dev server needs the server URL, such as https://api.example.com',
  );
}

export function getDevelopmentApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT}`;
}

function parseApiUrl(url) {
  if (!/^https?:\/\/[^/]/.test(url)) {
    throw new Error(`Invalid EXPO_PUBLIC_API_URL "${url}": expected an http:// or https:// URL`);
  }
  return url.replace(/\/+$/, '');
}
