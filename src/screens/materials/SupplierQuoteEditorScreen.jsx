import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { useCatalogSuggestions } from '../../api/catalog';
import { useMaterialRequest, useSendSupplierQuote } from '../../api/materialRequests';
import {
  AmountField,
  DateField,
  DetailRow,
  FieldRow,
  FormScreen,
  IconLabel,
  IntegerField,
  QueryGate,
  Section,
} from '../../components';
import { addToDate, getToday } from '../../utils/dates';
import { formatJobLocation } from '../jobs/formatJobLocation';
import { refetchTogether } from '../portfolio/refetchTogether';
import { QuoteLineEditor } from './QuoteLineEditor';
import { calculateQuoteTotal } from './quotePricing';
import {
  buildFieldNames,
  listQuotedIndexes,
  MAX_VALIDITY_DAYS,
  refreshQuoteValues,
} from './supplierQuoteForm';
import { useSupplierQuoteForm } from './useSupplierQuoteForm';

export function SupplierQuoteEditorScreen({ route }) {
  const requestQuery = useMaterialRequest(route.params.requestId);
  const suggestionsQuery = useCatalogSuggestions(route.params.requestId);
  return (
    <QueryGate query={refetchTogether(requestQuery, suggestionsQuery)}>
      {request => (
        <QueryGate query={suggestionsQuery}>
          {({ items }) => <QuoteForm request={request} suggestions={items} />}
        </QueryGate>
      )}
    </QueryGate>
  );
}

function QuoteForm({ request, suggestions }) {
  const navigation = useNavigation();
  const sendQuote = useSendSupplierQuote(request.id);
  const form = useSupplierQuoteForm(request, suggestions);
  const quotedIndexes = useWatch({
    control: form.control,
    name: 'lines',
    compute: listQuotedIndexes,
  });
  const hasQuotedLine = quotedIndexes.length > 0;
  const today = getToday();

  return (
    <FormScreen
      form={form}
      autosaveKey={`supplierQuote:${request.id}`}
      draftListing={{ label: 'Materials quote', subject: request.title }}
      restoreValues={values => refreshQuoteValues(values, suggestions)}
      fieldNames={buildFieldNames(quotedIndexes)}
      subtitle={formatJobLocation(request)}
      footer={
        hasQuotedLine ? (
          <QuoteTotal />
        ) : (
          <IconLabel
            icon="information-outline"
            label="Choose a catalogue item for at least one line."
          />
        )
      }
      isSubmitDisabled={!hasQuotedLine}
      submitLabel="Send quote"
      successMessage="Your quote was sent."
      onSubmit={(values, { draftId }) => sendQuote.mutateAsync({ id: draftId, ...values })}
      onSuccess={() => navigation.popTo('MaterialRequestDetail', { requestId: request.id })}
    >
      {request.items.map((item, index) => (
        <QuoteLineEditor
          key={index}
          index={index}
          requestedItem={item}
          suggestedItems={suggestions[index].catalog_items}
        />
      ))}
      <Section title="Delivery and validity">
        <FieldRow>
          <AmountField
            name="delivery_kobo"
            label="Delivery fee"
            hint="0 if it is free"
            nextName="delivery_days"
          />
          <IntegerField name="delivery_days" label="Days to deliver" hint="0 for the same day" />
        </FieldRow>
        <DateField
          name="valid_until"
          label="Prices valid until"
          minimumDate={today}
          maximumDate={addToDate(today, { days: MAX_VALIDITY_DAYS })}
        />
      </Section>
    </FormScreen>
  );
}

function QuoteTotal() {
  const [lines, deliveryText] = useWatch({ name: ['lines', 'delivery_kobo'] });
  return <DetailRow label="Total" amountKobo={calculateQuoteTotal(lines, deliveryText)} isTotal />;
}
