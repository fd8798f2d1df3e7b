import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger. A phone without a motor rejects, which is of no consequence. */
export const tick = () => void selectionAsync().catch(() => undefined);
