// Each rewrite takes and returns an API response as `{ status, body }`.

const LONG_NAME = 'Oluwafunmilayo Chukwuemeka-Abdulrahman Adébáyọ̀';
const LONG_TITLE = 'Water is coming through the ceiling of the upstairs guest bedroom again';

// The first pattern that matches a field's name supplies its value.
const LONG_VALUES = [
  [/^(?!minimum_).*_kobo/, 10_000_000_000],
  [/^(message|notification|unread)_count$/, 128],
  [/^area_name$/, 'Murtala Muhammed Airport Road, Lagos'],
  [/(^|_)name$/, LONG_NAME],
  [/^(title|job_title|desc|subject)$/, LONG_TITLE],
  [/^address$/, 'Plot 1245B, Chief Adekunle Ogunlewe-Williams Crescent, off Admiralty Way, Lekki'],
  [/^(unit_)?label$/, 'Block C, second floor, boys’ quarters 12'],
  [/email$/, 'oluwafunmilayo.chukwuemeka.abdulrahman@propertypartners.example.com'],
];

function lengthenValue(fieldName, value) {
  const longValue = LONG_VALUES.find(([pattern]) => pattern.test(fieldName))?.[1];
  return value && typeof value === typeof longValue ? longValue : value;
}

export function lengthenResponse({ status, body }) {
  return { status, body: body && JSON.parse(JSON.stringify(body), lengthenValue) };
}

export function failResponse() {
  return { status: 500 };
}

export function removeListItems({ status, body }) {
  return { status, body: body?.items ? { items: [] } : body };
}

/** Returns a rewrite that merges `changes` into an escrow's checkout. */
export function patchCheckout(changes) {
  return ({ status, body }) => ({
    status,
    body: body?.checkout ? { ...body, checkout: { ...body.checkout, ...changes } } : body,
  });
}
