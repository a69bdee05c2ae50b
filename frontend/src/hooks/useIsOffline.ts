import { useConnectionStore } from '../store/connectionStore';

export const useIsOffline = (): boolean => useConnectionStore((state) => state.isOffline);
