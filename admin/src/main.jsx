import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { applyTheme } from './styles/applyTheme';
import './styles/index.css';

const apiUrl = import.meta.env.VITE_API_URL;

applyTheme(document.documentElement);
createRoot(document.getElementById('root')).render(
  <StrictMode>
    {apiUrl ? <App apiUrl={apiUrl} /> : <p role="alert">Set VITE_API_URL, then build again.</p>}
  </StrictMode>,
);
