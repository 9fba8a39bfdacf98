import { Page } from '../components/Page';

export function NotFoundPage() {
  return (
    <Page
      title="Page not found"
      description="There is no page at this address."
      parent={{ path: '/', label: 'Go to the dashboard' }}
    />
  );
}
