import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useUserStorage } from '../../auth/SessionContext';
import { findFormDraft, removeFormDraft, saveFormDraft } from '../../storage/formDrafts';
import { createId } from '../../utils/createId';
import { useToast } from '../overlay/ToastProvider';

/**
 * Restores the values saved under `key`, then saves each change. Without `key` it does nothing.
 * `listing` is how the Drafts screen shows the draft. Its `route` defaults to the current route.
 * `restoreValues` can bring the saved values up to date before the form gets them.
 * `draftId` is restored with the values, so sending them again after a restart is a replay.
 */
export function useAutosave(form, { key, listing, restoreValues = values => values }) {
  const { name, params } = useRoute();
  const storage = useUserStorage();
  const [draft, setDraft] = useState(
    () => (key && findFormDraft(storage, key)) ?? { id: createId() },
  );
  // A late change, such as an address match, must not save values that were already sent.
  const isSentRef = useRef(false);
  useUnsentReminder(storage, key);

  const restoreForm = useEffectEvent(values =>
    form.reset(restoreValues(values), { keepDefaultValues: true }),
  );
  const saveValues = useEffectEvent(values =>
    saveFormDraft(storage, {
      key,
      id: draft.id,
      values,
      listing: { route: { name, params }, ...listing },
    }),
  );

  useEffect(() => {
    if (!key) {
      return undefined;
    }
    if (draft.values) {
      restoreForm(draft.values);
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        if (isSentRef.current || JSON.stringify(values) === JSON.stringify(defaultValues)) {
          removeFormDraft(storage, key);
        } else {
          saveValues(values);
        }
      },
    });
  }, [form, storage, key, draft]);

  function markSent() {
    isSentRef.current = true;
    removeFormDraft(storage, key);
  }

  function discardDraft() {
    form.reset();
    removeFormDraft(storage, key);
    setDraft({ id: createId() });
  }

  return { draftId: draft.id, isRestored: Boolean(draft.values), markSent, discardDraft };
}

function useUnsentReminder(storage, key) {
  const navigation = useNavigation();
  const toast = useToast();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (key && findFormDraft(storage, key)) {
          toast.showInfo('Saved in Drafts. It has not been sent.');
        }
      }),
    [navigation, storage, key, toast],
  );
}
