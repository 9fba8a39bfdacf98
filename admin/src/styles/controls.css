.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-height: 36px;
  padding: 0 var(--space-md);
  border: 1px solid transparent;
  border-radius: var(--radius-sm);
  font-weight: 600;
  white-space: nowrap;
  &:hover {
    filter: brightness(0.95);
  }
  &:active {
    filter: brightness(0.88);
  }
  &[aria-disabled] {
    opacity: 0.6;
    cursor: progress;
  }
}

.button-primary {
  background: var(--color-primary);
  color: var(--color-text-inverse);
}

.button-danger {
  background: var(--color-danger);
  color: var(--color-text-inverse);
}

.button-secondary {
  border-color: var(--color-border-strong);
  background: var(--color-surface);
  color: var(--color-text);
}

.button-row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 0;
  border-radius: var(--radius-sm);
  background: none;
  color: var(--color-text-secondary);
  &:hover {
    background: var(--color-surface-muted);
  }
}

.form {
  display: grid;
  gap: var(--space-sm);
}

.field {
  display: grid;
  gap: var(--space-xs);
  label {
    font-weight: 600;
  }
  textarea {
    min-height: 5.5rem;
    resize: vertical;
  }
  /* An error that appears on blur must not move the button that is being clicked. */
  small {
    min-height: 1lh;
  }
  .field-error {
    color: var(--color-danger);
    font-weight: 600;
  }
}

input,
textarea {
  width: 100%;
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  &::placeholder {
    color: var(--color-text-secondary);
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--color-danger);
  }
}

.search-input {
  position: relative;
  display: flex;
  align-items: center;
  width: min(24rem, 100%);
  svg {
    position: absolute;
    left: var(--space-md);
    color: var(--color-text-secondary);
  }
  input {
    padding-left: 38px;
  }
}

.status-filter {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);
  button {
    min-height: 32px;
    padding: 0 var(--space-md);
    border: 0;
    border-radius: var(--radius-pill);
    background: none;
    color: var(--color-text-secondary);
    font-weight: 600;
  }
  button[aria-pressed='true'] {
    background: var(--color-surface);
    color: var(--color-text);
    box-shadow: var(--shadow-card);
  }
}

@media (pointer: coarse) {
  .button,
  .icon-button,
  .status-filter button,
  .navigation-group a {
    min-width: 44px;
    min-height: 44px;
    flex-shrink: 0;
  }
}
