import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to this device. A null language follows the device's. */
export const usePreferences = create(
  persist(
    (set) => ({
      theme: 'system',
      language: null,

      // Counted, so that choosing a language that failed to load tries it again.
      languageChoices: 0,

      setTheme: (theme) => set({ theme }),
      setLanguage: (language) =>
        set(({ languageChoices }) => ({
          language,
          languageChoices: languageChoices + 1,
        })),
    }),
    {
      name: 'curbloop.preferences',
      version: 1,
      partialize: ({ theme, language }) => ({ theme, language }),
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
