import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/paths';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export const STATES = readList('STATES', [
  'filled',
  'loading',
  'offline',
  'failed',
  'long',
  'empty',
]);

export const PHONE_SIZES = readList('SIZES', ['360x640', '412x915']);

/** Returns the comma-separated values of an environment variable, or else all `allowedValues`. */
function readList(variableName, allowedValues) {
  const values = process.env[variableName]?.split(',') ?? allowedValues;
  const unknownValue = values.find(value => !allowedValues.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`${variableName} has "${unknownValue}"; expected ${allowedValues.join(', ')}`);
  }
  return values;
}
