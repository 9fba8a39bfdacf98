import { useCreateMaterialRequest } from '../../api/materialRequests';
import { FormScreen, Notice, Section, useZodForm } from '../../components';
import { DestinationFields } from './DestinationFields';
import { buildRequestValues, requestSchema } from './materialRequestForm';
import { RequestItemFields } from './RequestItemFields';

export function MaterialRequestFormScreen({ navigation, route }) {
  const { jobId, invitedSupplier, items, location } = route.params ?? {};
  const createRequest = useCreateMaterialRequest();
  const form = useZodForm(requestSchema, buildRequestValues({ jobId, items, location }));
  // Each way into the form has its own draft, so an old one never replaces newly chosen items.
  const autosaveKey = JSON.stringify(['materialRequest', jobId, invitedSupplier?.id, items]);

  return (
    <FormScreen
      form={form}
      autosaveKey={autosaveKey}
      draftListing={{ label: 'Materials request', subject: invitedSupplier?.name }}
      fieldNames={{ address: 'location', lat: 'location', lng: 'location' }}
      submitLabel="Ask for quotes"
      successMessage="Request sent to suppliers."
      onSubmit={(values, { draftId }) =>
        createRequest.mutateAsync({
          id: draftId,
          invited_supplier_id: invitedSupplier?.id,
          ...values,
        })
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
