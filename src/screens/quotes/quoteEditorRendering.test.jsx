import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { fillField, renderScreen } from '../../testing';
import { buildNearbyJob, buildQuote, buildQuoteItem } from '../../testing/buildJob';
import { QuoteEditorScreen } from './QuoteEditorScreen';

const renderedIds = new Set();

// Jest lets a mock factory use only those outer names that start with "mock".
function mockRenderProfiled(id, Component, props) {
  return (
    <Profiler id={id} onRender={() => renderedIds.add(id)}>
      <Component {...props} />
    </Profiler>
  );
}

jest.mock('./LineItemRow', () => {
  const { LineItemRow } = jest.requireActual('./LineItemRow');
  return {
    LineItemRow: props => mockRenderProfiled(`line ${props.index + 1}`, LineItemRow, props),
  };
});

jest.mock('./RunningTotal', () => {
  const { RunningTotal } = jest.requireActual('./RunningTotal');
  return { RunningTotal: () => mockRenderProfiled('total', RunningTotal) };
});

jest.mock('./SupplierQuoteField', () => {
  const { SupplierQuoteField } = jest.requireActual('./SupplierQuoteField');
  return { SupplierQuoteField: props => mockRenderProfiled('supplier', SupplierQuoteField, props) };
});

test('re-renders only the edited row and the total in a 50-line quote', async () => {
  const items = Array(50).fill(buildQuoteItem({ desc: 'Tiling', qty: 1, unit_kobo: 100_000 }));
  const job = buildNearbyJob({ quotes: [buildQuote({ status: 'withdrawn', items })] });
  await renderScreen(QuoteEditorScreen, {
    params: { jobId: 'job-1' },
    responses: { 'GET /jobs/job-1': job },
  });
  await screen.findByText('₦50,000.00');
  renderedIds.clear();

  await fillField('Unit price, line 2', '2');
  await fillField('Unit price, line 2', '25');

  expect(screen.getByText('₦49,025.00')).toBeOnTheScreen();
  expect([...renderedIds]).toEqual(['line 2', 'total']);
});
