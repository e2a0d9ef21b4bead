import '@fontsource-variable/nunito/wght.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app/App';

createRoot(document.getElementById('root')!).render(createElement(App));

// A new version waits until every tab has closed, so it never reloads under a session or an edit.
if (!__DEV__) addEventListener('load', () => void navigator.serviceWorker?.register('/sw.js'));
