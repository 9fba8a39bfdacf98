import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener` with the current state and each change. An unknown state counts as online. */
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
