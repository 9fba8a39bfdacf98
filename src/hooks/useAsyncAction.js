import { useRef, useState } from 'react';

import { ApiError } from '../api/ApiError';
import { usePlatform } from '../platform/PlatformContext';

/**
 * Tracks an async function. `run` ignores a call while one is pending, so a double tap acts once,
 * and never rejects: a failure becomes `error`, and is reported unless it is an `ApiError`.
 */
export function useAsyncAction(action, { onError } = {}) {
  const { crashReporter } = usePlatform();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      if (!(actionError instanceof ApiError)) {
        crashReporter.captureError(actionError);
      }
      setError(actionError);
      onError?.(actionError);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error };
}
