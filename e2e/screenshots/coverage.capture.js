import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { TABS } from '../../src/navigation/tabs';
import { ROOT_DIRECTORY } from '../support/paths';
import { APP_SCREENS, BACK_OFFICE_SCREENS } from './tables';

/** Route files import React Native, which Node cannot load, so they are read as text. */
function listMatches(filePath, pattern) {
  const source = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
  return [...source.matchAll(pattern)].map(match => match[1]);
}

function collectRouteNames(entries) {
  return new Set(entries.map(({ name }) => name.split('-')[0]));
}

test('the tables have an entry for every route and tab of the app', () => {
  const areas = readdirSync(path.join(ROOT_DIRECTORY, 'src/screens'));
  const expected = new Set([
    ...Object.keys(TABS),
    ...listMatches('src/navigation/RootNavigator.jsx', /name="(\w+)"/g),
    ...areas.flatMap(area => listMatches(`src/screens/${area}/routes.js`, /name: '(\w+)'/g)),
  ]);

  expect(collectRouteNames(APP_SCREENS)).toEqual(expected);
});

test('the tables have an entry for every page of the back office', () => {
  const expected = new Set(listMatches('admin/src/App.jsx', /<(\w+Page) /g));

  expect(collectRouteNames(BACK_OFFICE_SCREENS)).toEqual(expected);
});
