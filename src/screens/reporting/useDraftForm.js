import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { ApiError } from '../../api/ApiError';
import { useToast, useZodForm } from '../../components';
import { useDraftServices } from '../../offline/DraftsContext';

/**
 * A form that saves each change to its draft, and sends the draft through the queue.
 * `hasContent(values)` is false for a form that is not worth keeping. `onSent` is called when the
 * server has the record, and `onQueued` when a submitted draft must wait for the network.
 */
export function useDraftForm({ initialDraft, schema, hasContent, onSent, onQueued }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { store, queue } = useDraftServices();
  const { id, kind, parentId } = initialDraft;
  const form = useZodForm(schema, {
    ...initialDraft.values,
    photoCount: initialDraft.photos.length,
  });
  // A late change, such as an address match, must not take a submitted draft out of the queue.
  const isSubmittedRef = useRef(false);

  function saveDraft() {
    store.saveDraft({ id, kind, parentId, status: 'editing', values: form.getValues() });
  }

  const handleChange = useEffectEvent(() => {
    if (isSubmittedRef.current) {
      return;
    }
    if (hasContent(form.getValues()) || store.listPhotos(id).length > 0) {
      saveDraft();
    } else {
      store.removeDraft(id);
    }
  });
  useEffect(() => form.watch(() => handleChange()).unsubscribe, [form]);

  const handleSent = useEffectEvent(draft => {
    if (draft.id === id) {
      isSubmittedRef.current = true;
      onSent();
    }
  });
  useEffect(() => queue.addSentListener(draft => handleSent(draft)), [queue]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (store.findDraft(id)?.status === 'editing') {
          toast.showInfo('Saved in Drafts. It has not been sent.');
        }
      }),
    [navigation, store, id, toast],
  );

  /** Rejects with the server's error if it refused the draft. */
  async function submitDraft(body) {
    isSubmittedRef.current = true;
    await queue.enqueueDraft({ id, kind, parentId, values: form.getValues(), body });
    const unsentDraft = store.findDraft(id);
    if (unsentDraft?.status === 'refused') {
      isSubmittedRef.current = false;
      throw new ApiError(unsentDraft.error);
    }
    if (unsentDraft && navigation.isFocused()) {
      onQueued();
    }
  }

  return { form, saveDraft, submitDraft };
}
