import { createScopedStorage } from '../storage/scopedStorage';
import { writeStoredUser } from '../storage/storedUser';
import { buildUser } from './buildUser';
import { createFakePlatform } from './createFakePlatform';
import { buildMedia, installFakeServer } from './fakeServer';

/** Returns a fake platform on which `user` is signed in (nobody, if null) and its fake server. */
export async function prepareDevice({
  user = buildUser(),
  activeRole,
  platform = createFakePlatform(),
  responses,
}) {
  if (user) {
    await platform.secureStore.setToken(`token-${user.id}`);
    writeStoredUser(platform.storage, user);
  }
  if (activeRole) {
    createScopedStorage(platform.storage, `user:${user.id}`).setString('activeRole', activeRole);
  }
  let mediaCount = 0;
  const server = installFakeServer(platform, {
    ...(user && { 'GET /me': user }),
    'GET /me/unread-counts': { notification_count: 0, message_count: 0 },
    'POST /media': () => buildMedia(`media-${++mediaCount}`),
    ...responses,
  });
  return { platform, server };
}
