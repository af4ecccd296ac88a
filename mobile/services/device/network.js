import { addNetworkStateListener } from 'expo-network';

/** Reports when the device joins or leaves a network. Returns a stop. */
export function watchNetwork(onChange) {
  const subscription = addNetworkStateListener(({ isConnected }) =>
    onChange(Boolean(isConnected)),
  );

  return () => subscription.remove();
}
