.layout {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: 100vh;
}

.layout > main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-lg);
}

.layout > main {
  max-width: 90rem;
  padding: var(--space-xxl);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
  .wordmark {
    padding: var(--space-xl);
  }
  nav {
    flex: 1;
    padding: 0 var(--space-md);
    overflow: auto;
  }
}

.wordmark {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  span {
    color: var(--color-primary);
  }
  small {
    display: inline;
    font-weight: 600;
    letter-spacing: 0;
  }
}

.navigation-group {
  display: grid;
  gap: 2px;
  margin-bottom: var(--space-lg);
  small {
    padding: var(--space-xs) var(--space-sm);
    font-size: 0.6875rem;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  a {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: 36px;
    padding: 0 var(--space-sm);
    border-radius: var(--radius-sm);
    color: var(--color-text);
    font-weight: 500;
    text-decoration: none;
    white-space: nowrap;
  }
  a:hover {
    background: var(--color-background);
  }
  a[aria-current] {
    background: var(--color-primary-tint);
    color: var(--color-primary-text);
    font-weight: 700;
  }
  .pill {
    margin-left: auto;
  }
}

.current-admin {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-md) var(--space-md) var(--space-xl);
  border-top: 1px solid var(--color-border);
  p {
    flex: 1;
    min-width: 0;
  }
}

.current-admin p,
.current-admin small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page-header,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
}

.page-header > div {
  flex: 1 1 20rem;
  min-width: 0;
}

.parent-link {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 24px;
}

.toolbar {
  padding: var(--space-md) var(--space-lg);
  border-bottom: 1px solid var(--color-border);
}

.case-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 22rem;
  gap: var(--space-lg);
}

.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 24rem);
  place-content: center;
  gap: var(--space-lg);
  min-height: 100vh;
  padding: var(--space-lg);
  > p {
    text-align: center;
  }
  form {
    display: grid;
    gap: var(--space-md);
    padding: var(--space-xxl);
  }
}

@media (max-width: 64rem) {
  .layout,
  .case-columns {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
  }

  .layout > main {
    padding: var(--space-lg);
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    height: auto;
    border-bottom: 1px solid var(--color-border);
    nav {
      display: flex;
      flex-basis: 100%;
      order: 1;
      padding-block: var(--space-xs);
    }
  }

  .navigation-group {
    display: flex;
    margin: 0;
    small {
      display: none;
    }
  }

  .current-admin {
    border: 0;
  }
}
