import '@fontsource-variable/nunito/wght.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app/App';
import { followVersions } from './app/updates.web';

createRoot(document.getElementById('root')!).render(createElement(App));

// Without a service worker the app still works, while it is online.
if (!__DEV__) followVersions().catch(() => undefined);
