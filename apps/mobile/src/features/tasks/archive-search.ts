import { create } from 'zustand';
import { openPage } from '../../navigation/routes';

/** Kept out of the route, so that what was typed never enters an address or the browser's history. */
export const useArchiveSearch = create<string>(() => '');

export function openArchive(search = ''): void {
  useArchiveSearch.setState(search, true);
  openPage('TaskArchive');
}
