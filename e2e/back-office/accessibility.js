import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Waits for the page's data, then checks it with axe. */
export async function expectNoViolations(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByText('Loading…')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    page.url(),
  ).toEqual([]);
}
