/** `Flat 9` is followed by `Flat 10`, and `B09` by `B10`. A label with no final number gives `''`. */
export function suggestNextLabel(lastLabel = '') {
  const match = /^(.*?)(\d{1,9})$/.exec(lastLabel);
  if (!match) {
    return '';
  }
  const [, prefix, digits] = match;
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0');
}
