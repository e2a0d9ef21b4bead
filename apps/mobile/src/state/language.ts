import type { Texts } from '../i18n/text';
import { store } from './store';

/** `useText`, for code outside a component. */
export const currentText = <T>(texts: Texts<T>): T => texts[store.getState().settings.language];
