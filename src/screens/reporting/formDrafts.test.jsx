import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderScreen } from '../../testing';
import { buildJob } from '../../testing/buildJob';
import { renderDrafts } from '../../testing/reportIssue';
import { QuoteEditorScreen } from '../quotes/QuoteEditorScreen';

const job = buildJob();

async function renderDraftsWithQuote() {
  const { platform } = await renderScreen(QuoteEditorScreen, {
    params: { jobId: job.id },
    responses: { [`GET /jobs/${job.id}`]: job },
  });
  await fillField('Days to finish', '12');
  await screen.unmountAsync();
  return renderDrafts({ platform });
}

test('lists an autosaved quote under the title of its job', async () => {
  await renderDraftsWithQuote();

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
  expect(screen.getByText('Quote')).toBeOnTheScreen();
});

test('continues an autosaved quote in its editor', async () => {
  const { getCurrentRoute } = await renderDraftsWithQuote();

  await pressButton('Continue');

  // `renderScreen` gave the editor this route name.
  expect(getCurrentRoute()).toEqual({ name: 'ScreenUnderTest', params: { jobId: job.id } });
});

test('discards an autosaved quote', async () => {
  await renderDraftsWithQuote();

  await pressButton('Discard');
  await pressButton('Yes, discard');

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
});
