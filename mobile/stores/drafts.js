import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Unfinished work, as `{ [owner]: { [key]: value } }`. */
export const useDrafts = create(
  persist(() => ({}), {
    name: 'curbloop.drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const changeDraft = (owner, key, change) =>
  useDrafts.setState((drafts) => ({
    [owner]: { ...drafts[owner], [key]: change(drafts[owner]?.[key]) },
  }));

export const forgetDrafts = (owner) =>
  useDrafts.setState({ [owner]: undefined });
