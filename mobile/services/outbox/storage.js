import AsyncStorage from '@react-native-async-storage/async-storage';

/** One entry an item, so that two browser tabs never overwrite each other. */
export function outboxStorage(userId) {
  const prefix = `curbloop.outbox.${userId}.`;

  return {
    async load() {
      const keys = await AsyncStorage.getAllKeys();
      const entries = await AsyncStorage.multiGet(
        keys.filter((key) => key.startsWith(prefix)),
      );

      return entries
        .map(([, json]) => JSON.parse(json))
        .sort((a, b) => a.position - b.position);
    },

    save: (item) =>
      AsyncStorage.setItem(prefix + item.id, JSON.stringify(item)),
    remove: (item) => AsyncStorage.removeItem(prefix + item.id),
  };
}
