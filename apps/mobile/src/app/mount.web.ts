import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { followVersions } from './updates.web';

export function mount(opened: boolean): void {
  createRoot(document.getElementById('root')!).render(createElement(App, { opened }));
}

// Without a service worker the app still works, while it is online.
if (!__DEV__) followVersions().catch(() => undefined);
