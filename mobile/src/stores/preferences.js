import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const preferencesSchema = z.object({
  language: z.enum(['system', 'pt-BR', 'en']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
});

/** Choices that belong to the device, not to an account. */
export const usePreferences = create(
  persist(() => preferencesSchema.parse({}), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => preferencesSchema.parse({ ...stored }),
    skipHydration: true,
  }),
);
