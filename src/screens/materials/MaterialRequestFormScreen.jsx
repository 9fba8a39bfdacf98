import { useCreateMaterialRequest } from '../../api/materialRequests';
import { FormScreen, Notice, Section, useZodForm } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { DestinationFields } from './DestinationFields';
import { buildRequestValues, requestSchema } from './materialRequestForm';
import { RequestItemFields } from './RequestItemFields';

export function MaterialRequestFormScreen({ navigation, route }) {
  const { jobId, invitedSupplier, items, location } = route.params ?? {};
  const id = useStableId();
  const createRequest = useCreateMaterialRequest();
  const form = useZodForm(requestSchema, buildRequestValues({ jobId, items, location }));

  return (
    <FormScreen
      form={form}
      fieldNames={{ address: 'location' }}
      submitLabel="Ask for quotes"
      successMessage="Request sent to suppliers."
      onSubmit={values =>
        createRequest.mutateAsync({ id, invited_supplier_id: invitedSupplier?.id, ...values })
      }
      onSuccess={request => navigation.replace('MaterialRequestDetail', { requestId: request.id })}
    >
      {invitedSupplier && (
        <Notice
          icon="storefront-outline"
          message={`We will ask ${invitedSupplier.name}. Other suppliers nearby can quote too.`}
        />
      )}
      <Section title="What do you need?">
        <RequestItemFields />
      </Section>
      <Section title="Delivery">
        <DestinationFields isJobFixed={Boolean(jobId)} />
      </Section>
    </FormScreen>
  );
}
