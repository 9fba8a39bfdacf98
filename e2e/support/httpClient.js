/** Returns methods that send JSON or `FormData`, resolve to the body and throw unless it is a 2xx. */
export function createHttpClient(apiUrl, token) {
  /** Resolves to the raw `Response`, whatever its status. */
  function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async function requestJson(method, path, body) {
    const response = await send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : undefined;
  }

  return {
    send,
    get: path => requestJson('GET', path),
    post: (path, body) => requestJson('POST', path, body),
    put: (path, body) => requestJson('PUT', path, body),
    patch: (path, body) => requestJson('PATCH', path, body),
    delete: path => requestJson('DELETE', path),
  };
}
