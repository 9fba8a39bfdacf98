import { ArrowLeft } from 'lucide-react';
import { useEffect, useId, useRef } from 'react';
import { Link } from 'react-router';

/** `parent` is the `{ path, label }` of the list that the page belongs to. */
export function Page({ title, description, parent, action, children }) {
  const headingRef = useRef(null);

  // A route change loads no document, so this is what makes a screen reader announce the page.
  useEffect(() => {
    headingRef.current.focus();
  }, []);

  return (
    <>
      <title>{`${title} · Ulofix back office`}</title>
      <header className="page-header">
        <div>
          {parent && (
            <Link className="parent-link" to={parent.path}>
              <ArrowLeft />
              {parent.label}
            </Link>
          )}
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          <p className="muted">{description}</p>
        </div>
        {action}
      </header>
      {children}
    </>
  );
}

/** A titled section. Set `isFlush` when its content is a table. */
export function Card({ title, isFlush = false, children }) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <h2 id={titleId}>{title}</h2>
      {isFlush ? children : <div className="card-body">{children}</div>}
    </section>
  );
}

/** A page of one table under its `filters`. */
export function ListPage({ filters, notice, children, ...pageProps }) {
  return (
    <Page {...pageProps}>
      {notice}
      <div className="card">
        <div className="toolbar">{filters}</div>
        {children}
      </div>
    </Page>
  );
}
