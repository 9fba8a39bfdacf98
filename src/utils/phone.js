const NIGERIAN_MOBILE_NUMBER = /^\+234([789]\d{2})(\d{3})(\d{4})$/;

/** `+2348031234567` is `0803 123 4567`. Any other E.164 number is returned unchanged. */
export function formatPhoneNumber(phone) {
  return phone.replace(NIGERIAN_MOBILE_NUMBER, '0$1 $2 $3');
}
