import NetInfo from '@react-native-community/netinfo';

// Only isConnected is read, so the periodic request to a third-party host would waste data.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with the current state and each change. An unknown state counts as online. */
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
