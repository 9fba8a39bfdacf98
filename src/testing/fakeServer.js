class ErrorResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export function buildErrorResponse(status, body) {
  return new ErrorResponse(status, {
    code: 'request_failed',
    message: 'That did not work.',
    ...body,
  });
}

export function buildPage(items, nextCursor = null) {
  return { items, next_cursor: nextCursor };
}

export function buildMedia(id = 'media-1') {
  const url = `http://127.0.0.1:4000/media/${id}`;
  return { id, url: `${url}/full`, thumbnail_url: `${url}/thumbnail` };
}

/**
 * Answers `fetch` and the platform's uploads from `responses`, which is keyed like `GET /jobs/1`.
 * A response is a body, `null` for 204, a `buildErrorResponse`, or a function of `{ query, body }`
 * that returns one. A function that throws is a network failure. Any other route answers 404.
 */
export function installFakeServer(platform, initialResponses) {
  const responses = { ...initialResponses };
  const requests = [];

  async function handleRequest({ method, url, body }) {
    const { pathname, searchParams } = new URL(url);
    const route = `${method} ${pathname}`;
    const request = { query: Object.fromEntries(searchParams), body };
    requests.push({ route, request });

    const handler =
      route in responses
        ? responses[route]
        : buildErrorResponse(404, { message: `No fake response for ${route}` });
    const response = typeof handler === 'function' ? await handler(request) : handler;
    if (response instanceof ErrorResponse) {
      return { status: response.status, bodyText: JSON.stringify(response.body) };
    }
    return response ? { status: 200, bodyText: JSON.stringify(response) } : { status: 204 };
  }

  jest.spyOn(global, 'fetch').mockImplementation(async request => {
    const text = await request.text();
    const { status, bodyText } = await handleRequest({
      method: request.method,
      url: request.url,
      body: text ? JSON.parse(text) : undefined,
    });
    return new Response(bodyText, { status });
  });
  platform.fileTransfer.uploadFile.mockImplementation(({ url, uri, fields }) =>
    handleRequest({ method: 'POST', url, body: { uri, ...fields } }),
  );

  return {
    setResponse(route, response) {
      responses[route] = response;
    },
    /** Returns the `{ query, body }` of each request to `route`, oldest first. */
    getRequests: route =>
      requests.filter(entry => entry.route === route).map(entry => entry.request),
  };
}
