import { create } from 'zustand';
import { watchConnection } from '../platform/network';

export const useOnline = create<boolean>(() => true);

watchConnection((online) => useOnline.setState(online, true));
