import { waitFor } from '@testing-library/react-native';

import { useApiMutation } from '../api/queries';
import { FormScreen, useZodForm } from '../components';
import { pressButton } from './interactions';
import { renderScreen } from './renderScreen';

/** Renders shared form `fields` in a form that posts to `/form`. `submitForm` returns the body. */
export async function renderForm(fields, options) {
  const { schema, defaultValues, autosaveKey, platform, response = null, responses } = options;
  function TestForm() {
    const form = useZodForm(schema, defaultValues);
    const mutation = useApiMutation({ request: (api, body) => api.post('/form', { body }) });
    return (
      <FormScreen
        form={form}
        autosaveKey={autosaveKey}
        draftListing={{ label: 'Test form' }}
        submitLabel="Save"
        onSubmit={(values, { draftId }) =>
          mutation.mutateAsync(autosaveKey ? { id: draftId, ...values } : values)
        }
      >
        {fields}
      </FormScreen>
    );
  }

  const view = await renderScreen(TestForm, {
    platform,
    responses: { 'POST /form': response, ...responses },
  });

  async function submitForm() {
    await pressButton('Save');
    await waitFor(() => expect(view.server.getRequests('POST /form')).toHaveLength(1));
    return view.server.getRequests('POST /form')[0].body;
  }

  return { ...view, submitForm };
}
