import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** @returns {ReturnType<typeof import('./client').createApiClient>} */
export function useApi() {
  return useContext(ApiContext);
}
