dialog {
  padding: 0;
  border: 0;
  background: var(--color-surface);
  color: var(--color-text);
  box-shadow: var(--shadow-raised);
  &::backdrop {
    background: var(--color-scrim);
  }
}

.dialog {
  width: 30rem;
  border-radius: var(--radius-lg);
}

.drawer[open] {
  display: flex;
  flex-direction: column;
  width: 36rem;
  max-width: 100%;
  height: 100%;
  max-height: none;
  margin: 0 0 0 auto;
}

.modal-header,
.modal-footer {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-xl);
}

.modal-header {
  border-bottom: 1px solid var(--color-border);
  h2 {
    flex: 1;
    min-width: 0;
    font-size: 1.125rem;
  }
}

.modal-body {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: max-content;
  gap: var(--space-md);
  padding: var(--space-xl);
  overflow-y: auto;
}

.modal-footer {
  flex-wrap: wrap;
  justify-content: flex-end;
  border-top: 1px solid var(--color-border);
}

.toast {
  position: fixed;
  right: var(--space-lg);
  bottom: var(--space-lg);
  max-width: min(26rem, 90vw);
  padding: var(--space-md) var(--space-lg);
  border: 1px solid;
  border-radius: var(--radius-md);
  box-shadow: var(--shadow-raised);
  font-weight: 600;
  pointer-events: none;
}
