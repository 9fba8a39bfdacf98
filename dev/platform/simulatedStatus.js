/**
 * Returns the failure status set for `capability` ('camera', 'gallery' or 'location'), or null.
 * README.md shows how to set one.
 */
export function getSimulatedStatus(capability) {
  return localStorage.getItem(`preview.${capability}`);
}
