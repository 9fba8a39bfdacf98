* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  font-size: 0.875rem;
  line-height: 1.45;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
ol,
ul {
  margin: 0;
}

h1 {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1rem;
}

h3 {
  font-size: 0.875rem;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

a {
  color: var(--color-primary-text);
  font-weight: 600;
  text-decoration: none;
  &:hover {
    text-decoration: underline;
  }
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

svg {
  flex: none;
  width: 18px;
  height: 18px;
}

:focus-visible {
  outline: 2px solid var(--color-info);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.muted {
  color: var(--color-text-secondary);
}

.nowrap {
  white-space: nowrap;
}

.identifier {
  font-family: ui-monospace, monospace;
  font-size: 0.93em;
}

.user-text {
  white-space: pre-wrap;
}

.tone-primary {
  background: var(--color-primary-tint);
  color: var(--color-primary-text);
}

.tone-escrow {
  background: var(--color-escrow-tint);
  color: var(--color-escrow);
}

.tone-success {
  background: var(--color-success-tint);
  color: var(--color-success);
}

.tone-warning {
  background: var(--color-warning-tint);
  color: var(--color-warning);
}

.tone-danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}

.tone-info {
  background: var(--color-info-tint);
  color: var(--color-info);
}

.tone-neutral {
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
}
