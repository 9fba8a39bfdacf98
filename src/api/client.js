import { onlineManager } from '@tanstack/react-query';
import createClient, {
  createFinalURL,
  createQuerySerializer,
  defaultPathSerializer,
} from 'openapi-fetch';

import { createConnectionError, createResponseError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates the client of one session. Each method takes a `url` as written in the OpenAPI file
 * with `{ path, query, body }`, resolves to the response body and rejects with an `ApiError`.
 */
export function createApiClient({ platform, token, onUnauthorized }) {
  const baseUrl = platform.config.apiUrl;
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl, headers });

  function assertSuccess(status, errorBody) {
    if (status === 401 && token) {
      onUnauthorized(token);
    }
    if (status < 200 || status >= 300) {
      throw createResponseError(status, errorBody);
    }
  }

  function buildUrl(url, params) {
    const querySerializer = createQuerySerializer();
    return createFinalURL(url, {
      baseUrl,
      params,
      querySerializer,
      pathSerializer: defaultPathSerializer,
    });
  }

  async function sendRequest(method, url, { path, query, body } = {}) {
    const controller = new AbortController();
    const { signal } = controller;
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const { data, error, response } = await runTransfer(
      () => client.request(method, url, { params: { path, query }, body, signal }),
      signal,
    ).finally(() => clearTimeout(timeoutId));
    assertSuccess(response.status, error);
    return data;
  }

  async function uploadFile(url, { path, ...file }) {
    const { status, bodyText } = await runTransfer(() =>
      platform.fileTransfer.uploadFile({ url: buildUrl(url, { path }), headers, ...file }),
    );
    const body = parseJson(bodyText);
    assertSuccess(status, body);
    if (body === undefined) {
      // A captive portal answers 200 with its own page.
      throw createConnectionError('network_failure');
    }
    return body;
  }

  /** Resolves to the path of the downloaded file. */
  async function downloadFile(url, { path, query, fileName }) {
    const result = await runTransfer(() =>
      platform.fileTransfer.downloadFile({
        url: buildUrl(url, { path, query }),
        headers,
        fileName,
      }),
    );
    assertSuccess(result.status, parseJson(result.bodyText));
    return result.path;
  }

  return {
    get: (url, options) => sendRequest('get', url, options),
    post: (url, options) => sendRequest('post', url, options),
    put: (url, options) => sendRequest('put', url, options),
    patch: (url, options) => sendRequest('patch', url, options),
    delete: (url, options) => sendRequest('delete', url, options),
    uploadFile,
    downloadFile,
  };
}

/** Refuses at once when offline, so that no request waits to be replayed later. */
async function runTransfer(transfer, timeoutSignal) {
  if (!onlineManager.isOnline()) {
    throw createConnectionError('offline');
  }
  try {
    return await transfer();
  } catch (error) {
    throw createConnectionError(timeoutSignal?.aborted ? 'timeout' : 'network_failure', error);
  }
}

/** Returns undefined for text that is not JSON, such as a proxy's error page. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
