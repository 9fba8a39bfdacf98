// The unsent values of autosaved forms, newest first, as `{ key, id, values, savedAt }`.
const DRAFTS_KEY = 'formDrafts';
const MAX_DRAFT_COUNT = 20;
// A form can outlive its job or request, and then nothing else removes its draft.
const MAX_DRAFT_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function listFormDrafts(userStorage) {
  const drafts = userStorage.getJson(DRAFTS_KEY) ?? [];
  return drafts.filter(draft => Date.now() - draft.savedAt < MAX_DRAFT_AGE_MS);
}

export function findFormDraft(userStorage, key) {
  return listFormDrafts(userStorage).find(draft => draft.key === key);
}

export function saveFormDraft(userStorage, draft) {
  const drafts = [{ ...draft, savedAt: Date.now() }, ...listOtherDrafts(userStorage, draft.key)];
  userStorage.setJson(DRAFTS_KEY, drafts.slice(0, MAX_DRAFT_COUNT));
}

export function removeFormDraft(userStorage, key) {
  userStorage.setJson(DRAFTS_KEY, listOtherDrafts(userStorage, key));
}

function listOtherDrafts(userStorage, key) {
  return listFormDrafts(userStorage).filter(draft => draft.key !== key);
}
