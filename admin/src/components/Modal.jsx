import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef } from 'react';

/** Open while mounted. `variant` is dialog or drawer. The browser traps and restores the focus. */
export function Modal({ title, variant = 'dialog', onClose, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.querySelector('input, textarea')?.focus();
    return () => dialog.close();
  }, []);

  // The browser's own handling of Escape cannot always be cancelled, and would lose typed text.
  function handleKeyDown(event) {
    if (event.key === 'Escape') {
      event.preventDefault();
      event.stopPropagation();
      onClose();
    }
  }

  return (
    <dialog
      ref={dialogRef}
      className={variant}
      aria-labelledby={titleId}
      onKeyDown={handleKeyDown}
      onCancel={onClose}
    >
      <div className="modal-header">
        <h2 id={titleId}>{title}</h2>
        <button type="button" className="icon-button" aria-label="Close" onClick={onClose}>
          <X />
        </button>
      </div>
      {children}
    </dialog>
  );
}
