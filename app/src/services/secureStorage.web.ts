import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain: the origin's own storage is the most private place it offers. */
export const secureStorage: StateStorage = AsyncStorage;
export const lastingStorage: StateStorage = AsyncStorage;
