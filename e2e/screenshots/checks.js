import AxeBuilder from '@axe-core/playwright';

import { listBrokenAmounts, listControlDefects, listOverflows } from './browser/inspection';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const SNAKE_CASE_IDENTIFIER = /\b[a-z]+(?:_[a-z]+)+\b/g;
const UNFORMATTED_VALUE = /\b(?:undefined|null|NaN|Invalid date|object Object)\b/g;

function getVisibleElements(page) {
  return page.locator('body *:not([aria-hidden=true], [aria-hidden=true] *):visible');
}

export async function listLayoutDefects({ page }) {
  const elements = getVisibleElements(page);
  return [
    ...(await elements.evaluateAll(listOverflows)),
    ...(await elements.evaluateAll(listBrokenAmounts)),
  ];
}

export async function listDefects(device) {
  const { page, minTargetSize, consoleErrors } = device;
  return [
    ...(await listLayoutDefects(device)),
    ...(await getVisibleElements(page).evaluateAll(listControlDefects, minTargetSize)),
    ...(await listRawValues(page)),
    ...(await listSeriousViolations(page)),
    ...consoleErrors.map(message => `console error: ${message}`),
  ];
}

async function listRawValues(page) {
  const text = await page.locator('body').innerText();
  return [UUID, SNAKE_CASE_IDENTIFIER, UNFORMATTED_VALUE]
    .flatMap(pattern => text.match(pattern) ?? [])
    .map(value => `raw value: ${value}`);
}

async function listSeriousViolations(page) {
  // Legacy mode runs in the open page. The default opens a second one, which only frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}
