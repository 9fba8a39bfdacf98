import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, pressButton, pressControl, renderScreen } from '../../testing';
import { EarningsReportScreen } from './EarningsReportScreen';
import { getCurrentMonth, getRecentRange } from './months';
import { OwnerStatementsScreen } from './OwnerStatementsScreen';
import { PortfolioReportScreen } from './PortfolioReportScreen';

const SPEND = { released_kobo: 1_300_000, held_kobo: 500_000, refunded_kobo: 0, job_count: 2 };
const NO_SPEND = { released_kobo: 0, held_kobo: 0, refunded_kobo: 0, job_count: 0 };

function renderPortfolioReport(overrides) {
  const report = {
    total: SPEND,
    job_counts: { reported_count: 2, active_count: 1, completed_count: 1, cancelled_count: 0 },
    months: [
      { key: '2026-12', label: 'December 2026', spend: NO_SPEND },
      { key: '2027-01', label: 'January 2027', spend: SPEND },
    ],
    properties: [{ key: 'property-1', label: 'Balogun Court', spend: SPEND }],
    categories: [{ key: 'plumbing', label: 'Plumbing', spend: SPEND }],
    artisans: [{ key: 'artisan-1', label: 'Emeka Nwosu', spend: SPEND }],
    ...overrides,
  };
  return renderScreen(PortfolioReportScreen, { responses: { 'GET /reports/portfolio': report } });
}

function renderEarningsReport(category) {
  const totals = { earned_kobo: 5_000_000, job_count: 3 };
  const report = {
    ...totals,
    months: [{ key: '2027-01', ...totals }],
    categories: [{ key: category, ...totals }],
  };
  return renderScreen(EarningsReportScreen, { responses: { 'GET /reports/earnings': report } });
}

function findChart() {
  return screen.findByRole('img', { name: /^Bar chart/ });
}

describe('portfolio report', () => {
  test('shows held money apart from released money', async () => {
    await renderPortfolioReport();

    const row = await screen.findByRole('button', { name: /Balogun Court/ });

    expect(row).toHaveTextContent(/₦13,000\.00.*2 jobs · ₦5,000\.00 held/);
  });

  test('reads every month of the chart to a screen reader', async () => {
    await renderPortfolioReport();

    expect(await findChart()).toHaveAccessibleName(
      'Bar chart. December 2026, ₦0.00. January 2027, ₦13,000.00',
    );
  });

  test('groups spending by artisan on request', async () => {
    await renderPortfolioReport();

    await pressControl('radio', 'Artisan');

    expect(await screen.findByText('Emeka Nwosu')).toBeOnTheScreen();
  });

  test('opens the jobs of a property', async () => {
    const { getCurrentRoute } = await renderPortfolioReport();

    await pressButton(/Balogun Court/);

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'JobList',
        params: { propertyId: 'property-1', locationLabel: 'Balogun Court' },
      }),
    );
  });

  test('requests the chosen months', async () => {
    const { server } = await renderPortfolioReport();

    await pressControl('radio', '1 year');

    await waitFor(() =>
      expect(server.getRequests('GET /reports/portfolio').at(-1).query).toEqual(getRecentRange(12)),
    );
  });

  test('exports the chosen months', async () => {
    const { platform } = await renderPortfolioReport();
    const { from, to } = getRecentRange(3);

    await pressControl('radio', '3 months');
    await pressButton('Export');

    await waitFor(() => expect(platform.fileTransfer.shareFile).toHaveBeenCalled());
    expect(platform.fileTransfer.downloadFile.mock.lastCall[0].url).toContain(
      `/reports/portfolio.csv?from=${from}&to=${to}`,
    );
  });

  test('still counts reported jobs when nothing was paid', async () => {
    await renderPortfolioReport({ total: NO_SPEND });

    expect(await screen.findByText('No spending in these months')).toBeOnTheScreen();
    expect(screen.getByText('Jobs reported')).toBeOnTheScreen();
  });
});

test.each([
  ['plumbing', '3 jobs'],
  ['materials', '3 orders'],
])('counts earnings from %s as %s', async (category, expectedCount) => {
  await renderEarningsReport(category);

  expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
});

test('names a shared statement after its month and owner', async () => {
  const owner = {
    property_id: 'property-1',
    name: 'Dr. Ọlá / Ṣadé',
    is_offplatform: true,
    property_count: 2,
  };
  const { platform } = await renderScreen(OwnerStatementsScreen, {
    responses: { 'GET /reports/owners': buildPage([owner]) },
  });

  await pressButton(`Share statement for ${owner.name}`);

  await waitFor(() =>
    expect(platform.fileTransfer.shareFile).toHaveBeenCalledWith({
      path: `/cache/ulofix-statement-${getCurrentMonth()}-dr-ola-sade.pdf`,
      mimeType: 'application/pdf',
    }),
  );
});
