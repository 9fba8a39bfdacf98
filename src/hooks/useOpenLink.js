import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';

export const LINK_PREFIX = 'ulofix://';

/** Returns a function that opens the screen of a `ulofix://` link from the API. */
export function useOpenLink() {
  const linkTo = useLinkTo();
  return useCallback(link => linkTo(link.replace(LINK_PREFIX, '/')), [linkTo]);
}
