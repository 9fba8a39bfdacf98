import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from './options';

const ROUND_TRIP_HEADER = [
  '| Screen | Round trips before content | When cached | Until the last response |',
  '| --- | --- | --- | --- |',
];

/**
 * Prints each screen's defects, fails the run if there are any, and writes `round-trips.md`.
 * A defect does not fail its test, because Playwright would then start and seed a new worker.
 */
export default class ScreenReporter {
  #roundTripRows = [];
  #defectCount = 0;

  onTestEnd({ title }, { attachments }) {
    const attachment = attachments.find(({ name }) => name === 'findings');
    if (!attachment) {
      return;
    }
    const { defects, uncached, cached } = JSON.parse(attachment.body);
    defects.forEach(defect => console.log(`     DEFECT ${title}, ${defect}`));
    this.#defectCount += defects.length;
    if (uncached) {
      const cells = [title, uncached.untilContent, cached?.untilContent ?? '', uncached.total];
      this.#roundTripRows.push(`| ${cells.join(' | ')} |`);
    }
  }

  async onEnd({ status }) {
    const lines = [...ROUND_TRIP_HEADER, ...this.#roundTripRows.sort(), ''];
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(path.join(OUTPUT_DIRECTORY, 'round-trips.md'), lines.join('\n'));
    console.log(`  ${this.#defectCount} defects. Screenshots are in ${OUTPUT_DIRECTORY}`);
    return { status: this.#defectCount > 0 ? 'failed' : status };
  }
}
