import { Link } from 'react-router';

import { Page } from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found" description="There is no page at this address.">
      <Link to="/">Go to the dashboard</Link>
    </Page>
  );
}
