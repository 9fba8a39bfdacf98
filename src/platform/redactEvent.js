const SENSITIVE_PATTERNS = [
  /\?[\w%-]+=\S*/g, // Query strings: URL signatures, addresses and searches.
  /Bearer\s+\S+/gi,
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g, // JSON Web Tokens.
  /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g,
  /\+?\d(?:[ ()-]{0,2}\d){9,}/g, // Phone and account numbers.
  /\d{1,3}\.\d{4,}/g, // Coordinates.
];

function redactText(text) {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result?.replace(pattern, '[redacted]'),
    text,
  );
}

/** Returns a Sentry event with its stack traces and device details, and no token or personal data. */
export function redactEvent(event) {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
