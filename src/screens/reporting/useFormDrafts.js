import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useUserStorage } from '../../auth/SessionContext';
import { listFormDrafts, removeFormDraft } from '../../storage/formDrafts';

/** Lists the autosaved forms. They are edited on other screens, so it rereads them on each focus. */
export function useFormDrafts() {
  const storage = useUserStorage();
  const [formDrafts, setFormDrafts] = useState(() => listFormDrafts(storage));
  const reloadDrafts = useCallback(() => setFormDrafts(listFormDrafts(storage)), [storage]);
  useFocusEffect(reloadDrafts);

  function discardFormDraft(key) {
    removeFormDraft(storage, key);
    reloadDrafts();
  }

  return { formDrafts, discardFormDraft };
}
