import { act, screen } from '@testing-library/react-native';

import { DraftsScreen } from '../screens/reporting/DraftsScreen';
import { ReportIssueScreen } from '../screens/reporting/ReportIssueScreen';
import { createFakePlatform } from './createFakePlatform';
import { buildPage } from './fakeServer';
import { fillField, pressButton } from './interactions';
import { renderScreen } from './renderScreen';

export const DESCRIPTION = 'Water drips under the sink all day.';
export const ADDRESS = '14 Ikorodu Road, Yaba';

const DEFAULT_RESPONSES = {
  'GET /leases': buildPage([]),
  'GET /properties': buildPage([]),
  'GET /geocode': { items: [] },
  'POST /jobs': ({ body }) => body,
};

export function createOfflinePlatform() {
  const platform = createFakePlatform();
  platform.network.setOnline(false);
  return platform;
}

export function setOnline(platform, isOnline) {
  return act(async () => platform.network.setOnline(isOnline));
}

export function renderReportIssue({
  responses,
  params = { category: 'plumbing' },
  ...options
} = {}) {
  return renderScreen(ReportIssueScreen, {
    ...options,
    params,
    responses: { ...DEFAULT_RESPONSES, ...responses },
  });
}

export function renderDrafts({ responses, ...options }) {
  return renderScreen(DraftsScreen, {
    ...options,
    responses: { ...DEFAULT_RESPONSES, ...responses },
  });
}

/** A null `address` leaves the location as it is. */
export async function fillReport({
  title = 'Leaking sink',
  photoCount = 1,
  address = ADDRESS,
} = {}) {
  await fillField('Title', title);
  await fillField('Description', DESCRIPTION);
  for (let index = 0; index < photoCount; index++) {
    await pressButton('Gallery');
  }
  if (address) {
    await fillField('Address', address);
  }
}

/** Submits a report offline, then closes the app. Returns the phone, which is still offline. */
export async function queueReport({ platform = createOfflinePlatform(), ...report } = {}) {
  await renderReportIssue({ platform });
  await fillReport(report);
  await pressButton('Send report');
  await screen.unmountAsync();
  return platform;
}
