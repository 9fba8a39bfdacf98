import { useState } from 'react';

import { createId } from '../utils/createId';

/** Returns one UUID for the life of the component, so that a retried create is a replay. */
export function useStableId() {
  const [id] = useState(createId);
  return id;
}
