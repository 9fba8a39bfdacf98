import { createAccountBuilders } from '../support/accountBuilders';
import { createHttpClient } from '../support/httpClient';
import { createJobBuilders } from '../support/jobBuilders';
import { SCENARIOS } from './tables/scenarios';
import { SEEDED_RECORDS } from './tables/seededRecords';

const PLACEHOLDER = /\{([\w.]+)\}/g;
const LOADERS = { ...SEEDED_RECORDS, ...SCENARIOS };

/** Finds or creates each account and record that the tables name, once and on first use. */
export function createRecords(apiUrl) {
  const accountBuilders = createAccountBuilders(apiUrl);
  const api = {
    ...createHttpClient(apiUrl),
    ...accountBuilders,
    ...createJobBuilders(accountBuilders),
  };
  const recordsByName = {};

  /** `reference` is a record's name and optionally a path in it, as in `quotedJob.quotes.0.id`. */
  async function getValue(reference) {
    const [name, ...keys] = reference.split('.');
    recordsByName[name] ??= await LOADERS[name]({ api, getValue });
    return keys.reduce((value, key) => value[key], recordsByName[name]);
  }

  /** Replaces each `{reference}` in `template`. */
  async function buildUrl(template) {
    let url = template;
    for (const [placeholder, reference] of template.matchAll(PLACEHOLDER)) {
      url = url.replace(placeholder, await getValue(reference));
    }
    return url;
  }

  return { getValue, buildUrl };
}
