import { useNavigation } from '@react-navigation/native';

import { useCreateQuote, useJob } from '../../api/jobs';
import { DateField, FormScreen, IntegerField, QueryGate, Row } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { getToday } from '../../utils/dates';
import { LineItemsField } from './LineItemsField';
import { RunningTotal } from './RunningTotal';
import { SupplierQuoteField } from './SupplierQuoteField';
import { useQuoteForm } from './useQuoteForm';

export function QuoteEditorScreen({ route }) {
  return <QueryGate query={useJob(route.params.jobId)}>{job => <QuoteForm job={job} />}</QueryGate>;
}

function QuoteForm({ job }) {
  const navigation = useNavigation();
  const id = useStableId();
  const createQuote = useCreateQuote(job.id);
  const { form, removeDraft } = useQuoteForm(job);

  function closeEditor() {
    removeDraft();
    navigation.popTo('JobDetail', { jobId: job.id });
  }

  return (
    <FormScreen
      subtitle={job.title}
      form={form}
      submitLabel="Send quote"
      successMessage="Your quote was sent."
      onSubmit={values => createQuote.mutateAsync({ id, ...values })}
      onSuccess={closeEditor}
      fieldNames={{ supplier_quote_id: 'supplierQuote' }}
      isGuarded={false}
      footer={<RunningTotal />}
    >
      <LineItemsField />
      <SupplierQuoteField jobId={job.id} />
      <Row align="flex-start">
        <IntegerField name="days" label="Days to finish" isFlexible />
        <DateField name="valid_until" label="Valid until" minimumDate={getToday()} isFlexible />
      </Row>
    </FormScreen>
  );
}
