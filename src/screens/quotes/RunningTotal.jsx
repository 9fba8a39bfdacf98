import { useWatch } from 'react-hook-form';

import { DetailRow } from '../../components';
import { calculateLinesTotal } from './lineItems';

/** The total of the form's lines and of its supplier quote, if it has one. */
export function RunningTotal() {
  const lines = useWatch({ name: 'items' });
  const supplierQuote = useWatch({ name: 'supplierQuote' });
  const totalKobo = calculateLinesTotal(lines) + (supplierQuote?.totalKobo ?? 0);
  return <DetailRow label="Total" amountKobo={totalKobo} isTotal />;
}
