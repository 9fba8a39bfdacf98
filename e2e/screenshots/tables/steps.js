import { getField } from '../../support/locators';

export function fillField(label, text) {
  return page => getField(page, label).fill(text);
}
