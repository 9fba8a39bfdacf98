import { createContext, useContext, useEffect, useState } from 'react';

const TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, tone })`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div role="status" aria-label="Result">
        {toast && <p className={`toast tone-${toast.tone ?? 'success'}`}>{toast.message}</p>}
      </div>
    </ToastContext>
  );
}
