import '@fontsource-variable/nunito/wght.css';
import { store } from './state/store';

// The user's data is read while the screens' code is still arriving. The app reports a failure.
const opening = store.refresh().then(
  () => true,
  () => false,
);
void Promise.all([import('./app/mount.web'), opening]).then(([{ mount }, opened]) => mount(opened));
