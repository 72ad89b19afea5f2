import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** A failed request. `code` is the server's error code, `timeout`, `network` or `server_error`. */
export class ApiError extends Error {
  constructor({ code, message, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

function toApiError({ code, message, response }) {
  if (response) {
    const { status, data } = response;
    return new ApiError({ code: 'server_error', message, ...data?.error, status });
  }
  return new ApiError({ code: code === 'ECONNABORTED' ? 'timeout' : 'network', message });
}

/**
 * Returns the app's axios instance. It sends `getToken()` as the Bearer token, resolves to the
 * response body and rejects with an `ApiError`. `onUnauthorized(error)` is called when the server
 * refuses the current token.
 */
export function createHttpClient({ apiUrl, getToken, onUnauthorized }) {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const getAuthorization = () => `Bearer ${getToken()}`;

  http.interceptors.request.use((config) => {
    if (getToken()) config.headers.Authorization ??= getAuthorization();
    return config;
  });
  http.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = toApiError(axiosError);
      // A late refusal of an earlier session's token must not end the current session.
      const isCurrentToken = axiosError.config?.headers.Authorization === getAuthorization();
      if (error.status === 401 && isCurrentToken) onUnauthorized(error);
      throw error;
    },
  );
  return http;
}

/** `createHttpClient`, called on the first use of the result, so that axios loads after Home shows. */
export function createLazyHttpClient(options) {
  let http;
  return new Proxy({}, { get: (_, name) => (http ??= createHttpClient(options))[name] });
}
