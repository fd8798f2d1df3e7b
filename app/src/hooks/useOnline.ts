import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** Whether the shop answered the last probe. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
