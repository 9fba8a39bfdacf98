/**
 * @typedef {object} FormDraft The unsent values of an autosaved form.
 * @property {string} key
 * @property {string} id
 * @property {object} values
 * @property {DraftListing} listing
 * @property {number} savedAt
 *
 * @typedef {object} DraftListing
 * @property {string} label The kind of form.
 * @property {string} [subject] What the form is about, such as the job's title.
 * @property {{ name: string, params?: object }} route Opens the form.
 */

const DRAFTS_KEY = 'formDrafts';
const MAX_DRAFT_COUNT = 20;
// A form can outlive its job or request, and then nothing else removes its draft.
const MAX_DRAFT_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** @returns {FormDraft[]} Newest first. */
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
