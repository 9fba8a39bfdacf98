import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. It identifies a record and is never a secret. */
export function createId() {
  return uuid.v4();
}
