import { useNavigation } from '@react-navigation/native';

import { useCreateQuote, useJob } from '../../api/jobs';
import {
  DateField,
  FieldRow,
  FormScreen,
  IntegerField,
  QueryGate,
  useZodForm,
} from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { getToday } from '../../utils/dates';
import { LineItemsField } from './LineItemsField';
import { buildQuoteValues, quoteSchema } from './quoteForm';
import { RunningTotal } from './RunningTotal';
import { SupplierQuoteField } from './SupplierQuoteField';

export function QuoteEditorScreen({ route }) {
  return <QueryGate query={useJob(route.params.jobId)}>{job => <QuoteForm job={job} />}</QueryGate>;
}

function QuoteForm({ job }) {
  const navigation = useNavigation();
  const id = useStableId();
  const createQuote = useCreateQuote(job.id);
  const form = useZodForm(quoteSchema, buildQuoteValues(job));

  return (
    <FormScreen
      subtitle={job.title}
      form={form}
      autosaveKey={`quote:${job.id}`}
      draftListing={{ label: 'Quote', subject: job.title }}
      submitLabel="Send quote"
      successMessage="Your quote was sent."
      onSubmit={values => createQuote.mutateAsync({ id, ...values })}
      onSuccess={() => navigation.popTo('JobDetail', { jobId: job.id })}
      fieldNames={{ supplier_quote_id: 'supplierQuote' }}
      footer={<RunningTotal />}
    >
      <LineItemsField />
      <SupplierQuoteField jobId={job.id} />
      <FieldRow>
        <IntegerField name="days" label="Days to finish" />
        <DateField name="valid_until" label="Valid until" minimumDate={getToday()} />
      </FieldRow>
    </FormScreen>
  );
}
