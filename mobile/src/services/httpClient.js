import { create as createAxios } from 'axios';
import { normalizeRequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

/** An axios client whose calls resolve to the response body, or reject with a `RequestError`. */
export function createHttpClient({ apiUrl, sessionStore, waitForConnection }) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use(async (config) => {
    const { token } = await sessionStore.restoreSession();
    if (token) config.headers.Authorization ??= `Bearer ${token}`;
    if (config.method === 'get') await waitForConnection();
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      // The API serves no HTML, so such a page comes from a captive portal.
      if (response.headers['content-type']?.startsWith('text/html'))
        throw normalizeRequestError({});
      return response.data;
    },
    async (axiosError) => {
      const error = normalizeRequestError(axiosError);
      // A late 401 for an earlier session must not end the current one.
      const hasCurrentToken =
        axiosError.config?.headers.Authorization === `Bearer ${sessionStore.getState().token}`;
      if (error.code === 'unauthenticated' && hasCurrentToken) await sessionStore.expireSession();
      throw error;
    },
  );
  return client;
}
