import { formatInteger } from './decimal';

/** `formatCount(1, 'quote')` is `1 quote`; `formatCount(2, 'property', 'properties')` is `2 properties`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot: `Yaba · 3 km`. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letters of the first two words, skipping any such as `(Dr)` or `&`. */
export function getInitials(name) {
  const words = name.split(/\s+/).filter(word => /^[^([{"'“‘&+.,/-]/.test(word));
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
