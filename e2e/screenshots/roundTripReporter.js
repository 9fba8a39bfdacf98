import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from './options';

const HEADER = [
  '| Screen | Round trips before content | When cached | Until the last response |',
  '| --- | --- | --- | --- |',
];

/** Writes the round trips of the screens in this run to `round-trips.md`. */
export default class RoundTripReporter {
  #rows = [];

  onTestEnd({ title }, { annotations }) {
    const { uncached, cached } = Object.fromEntries(
      annotations.map(({ type, description }) => [type, JSON.parse(description)]),
    );
    if (uncached) {
      const cells = [title, uncached.untilContent, cached?.untilContent ?? '', uncached.total];
      this.#rows.push(`| ${cells.join(' | ')} |`);
    }
  }

  onEnd() {
    if (this.#rows.length > 0) {
      const lines = [...HEADER, ...this.#rows.sort(), ''];
      writeFileSync(path.join(OUTPUT_DIRECTORY, 'round-trips.md'), lines.join('\n'));
    }
  }
}
