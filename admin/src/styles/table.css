.table-scroll {
  overflow-x: auto;
  outline-offset: -2px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

.toolbar ~ .table-scroll > table {
  min-width: 48rem;
}

th,
td {
  max-width: 20rem;
  padding: var(--space-sm) var(--space-md);
  text-align: left;
  &:first-child {
    padding-left: var(--space-lg);
  }
  &:last-child {
    padding-right: var(--space-lg);
  }
}

th {
  background: var(--color-background);
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

td {
  border-top: 1px solid var(--color-border);
}

.numeric {
  text-align: right;
  white-space: nowrap;
}

/* A table gives a column at least the width of its content. */
.actions-column {
  width: 1px;
}

.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.pagination {
  padding: var(--space-md);
  text-align: center;
}

.table-scroll + .pagination {
  border-top: 1px solid var(--color-border);
}
