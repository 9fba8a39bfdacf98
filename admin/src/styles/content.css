.card {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  > h2 {
    padding: var(--space-md) var(--space-lg);
    border-bottom: 1px solid var(--color-border);
  }
}

.card-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: var(--space-lg);
}

.pill {
  display: inline-block;
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-md);
}

.tile-grid {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
  /* A tile is never narrower than its figure, so no amount breaks across lines. */
  > * {
    flex: 1 1 21%;
    min-width: max-content;
  }
  a {
    color: inherit;
    font-weight: inherit;
    text-decoration: none;
  }
  a:hover .tile {
    border-color: var(--color-primary);
  }
}

.tile {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-lg);
  strong {
    grid-column: span 2;
    font-size: 1.375rem;
    font-weight: 800;
  }
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-sm);
}

.problem-list {
  width: 100%;
  padding-left: var(--space-lg);
}

.state-view {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: 3.5rem var(--space-lg);
  text-align: center;
}

.detail-list {
  display: grid;
  gap: var(--space-sm);
  div {
    display: flex;
    justify-content: space-between;
    gap: var(--space-lg);
  }
  dt {
    color: var(--color-text-secondary);
  }
  dd {
    text-align: right;
    overflow-wrap: anywhere;
  }
  strong {
    white-space: nowrap;
  }
}

.escrow-amount {
  color: var(--color-escrow);
}

.split {
  padding: var(--space-md);
  border-radius: var(--radius-sm);
}

.photo-list {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  img {
    display: block;
    width: 96px;
    height: 96px;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-sm);
    background: var(--color-surface-muted);
    object-fit: cover;
  }
}

.photo-list-large {
  a {
    width: 100%;
  }
  img {
    width: 100%;
    height: 20rem;
    object-fit: contain;
  }
}

.entry-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: 0;
  li {
    display: flex;
    flex-direction: column;
    gap: var(--space-xs);
    padding-left: var(--space-md);
    border-left: 2px solid var(--color-border);
  }
}

.entry-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--space-md);
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 1s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
