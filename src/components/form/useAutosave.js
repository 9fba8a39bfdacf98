import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useUserStorage } from '../../auth/SessionContext';
import { findFormDraft, removeFormDraft, saveFormDraft } from '../../storage/formDrafts';
import { createId } from '../../utils/createId';
import { useToast } from '../overlay/ToastProvider';

/**
 * Restores the values saved under `key`, then saves each change. Without `key` it does nothing.
 * `restoreValues` can bring the saved values up to date before the form gets them.
 * `draftId` is restored with the values, so sending them again after a restart is a replay.
 */
export function useAutosave(form, key, restoreValues = values => values) {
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

  useEffect(() => {
    if (!key) {
      return undefined;
    }
    if (draft.values) {
      restoreForm(draft.values);
    }
    const defaultJson = JSON.stringify(form.formState.defaultValues);
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isSentRef.current || JSON.stringify(values) === defaultJson) {
          removeFormDraft(storage, key);
        } else {
          saveFormDraft(storage, { key, id: draft.id, values });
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
          toast.showInfo('Saved on this phone. It has not been sent.');
        }
      }),
    [navigation, storage, key, toast],
  );
}
