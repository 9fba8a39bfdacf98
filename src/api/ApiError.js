const SERVER_FAILURE_MESSAGE = 'Something went wrong on our side. Please try again.';

const CONNECTION_MESSAGES = {
  offline: 'You are offline. Connect to the internet and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  network_failure: 'We could not reach Ulofix. Check your connection and try again.',
};

/** A failed request. `message` is fit to show; `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, fields = {}, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    /** True when the same request may succeed later; false when the server refused it. */
    this.isRetryable = status === 0 || status >= 500;
  }
}

/** @param {keyof typeof CONNECTION_MESSAGES} code */
export function createConnectionError(code, cause) {
  return new ApiError({ status: 0, code, message: CONNECTION_MESSAGES[code], cause });
}

/** `body` is not the API's error object when a proxy answered in place of the server. */
export function createResponseError(status, body) {
  return new ApiError({
    status,
    code: body?.code ?? 'unexpected_response',
    message: body?.message ?? SERVER_FAILURE_MESSAGE,
    fields: body?.fields,
  });
}

/** True when the record is gone or the user may no longer see it. */
export function isAccessError(error) {
  return error?.status === 403 || error?.status === 404;
}

/** Returns text for the user. The message of any other error is technical and is not shown. */
export function getErrorMessage(error) {
  if (!(error instanceof ApiError)) {
    return 'Something went wrong. Please try again.';
  }
  // A field's message names the cause; the general message may only say that there is one.
  return Object.values(error.fields)[0] ?? error.message;
}
