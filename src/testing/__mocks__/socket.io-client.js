// Jest uses this in place of the package, so no test opens a network connection.
import { createFakeSocket } from '../fakeSocket';

export const io = createFakeSocket;
