import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createPreviewPlatform } from './platform';

// End-to-end tests share one build of the preview, and point each page at their own dev server.
const apiUrl =
  localStorage.getItem('preview.apiUrl') ??
  import.meta.env.ULOFIX_API_URL ??
  'http://127.0.0.1:4000';

createPreviewPlatform({ apiUrl }).then(platform => {
  createRoot(document.getElementById('root')).render(<App platform={platform} />);
});
