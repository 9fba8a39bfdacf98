import { receiveMessage } from '../api/messages';
import { invalidateResources } from '../api/queries';
import { checkUnreadCountsChanged } from '../api/unreadCounts';
import { addListeners } from './socket';

// One command emits several events. They are collected for this long, so each query refetches once.
const BATCH_DELAY_MS = 150;
// Every phone is asked to sync at the same moment, so each waits a random part of this.
const MAX_SYNC_DELAY_MS = 5000;

const CHAT = ['threads', 'unread-counts'];
const INBOX = ['notifications', 'unread-counts'];
const MONEY = ['escrows', 'disputes', 'wallet', 'deletion', 'home'];
const JOBS = ['jobs', 'approvals', ...MONEY];
const ORDERS = ['orders', 'material-requests', 'catalog', ...MONEY];
const PORTFOLIO = ['properties', 'leases', 'team', 'invitations', 'home'];
const ALL_RESOURCES = [
  'me',
  'messages',
  'reports',
  ...CHAT,
  ...INBOX,
  ...JOBS,
  ...ORDERS,
  ...PORTFOLIO,
];

// A kind that is not listed, such as `team` or `account`, can change what the user may see anywhere.
const RESOURCES_BY_NOTIFICATION_KIND = {
  job: JOBS,
  quote: [...JOBS, ...ORDERS],
  approval: JOBS,
  payment: [...JOBS, ...ORDERS, ...CHAT],
  progress: JOBS,
  visit: JOBS,
  dispute: [...JOBS, ...ORDERS],
  order: [...JOBS, ...ORDERS],
  lease: PORTFOLIO,
};

/** Refreshes the queries that the server's events make stale. Returns a function that stops. */
export function startLiveUpdates(socket, queryClient) {
  let staleResources = [];
  let hasConnectionFailed = false;
  let batchTimeoutId;
  let syncTimeoutId;

  function markStale(resources) {
    if (staleResources.length === 0) {
      batchTimeoutId = setTimeout(refetchStaleResources, BATCH_DELAY_MS);
    }
    staleResources.push(...resources);
  }

  function refetchStaleResources() {
    invalidateResources(queryClient, staleResources);
    staleResources = [];
  }

  // At start-up, and on return to the foreground or the network, the screens have just fetched.
  // Only an event during the handshake can be missing, and the unread counts reveal one cheaply.
  async function recoverMissedEvents() {
    const isStale = hasConnectionFailed;
    hasConnectionFailed = false;
    if (isStale || (await checkUnreadCountsChanged(queryClient))) {
      markStale(ALL_RESOURCES);
    }
  }

  const removeListeners = addListeners(socket, {
    connect: recoverMissedEvents,
    connect_error: () => {
      hasConnectionFailed = true;
    },
    disconnect: reason => {
      hasConnectionFailed = reason !== 'io client disconnect';
    },
    'sync:required': () => {
      clearTimeout(syncTimeoutId);
      syncTimeoutId = setTimeout(() => markStale(ALL_RESOURCES), Math.random() * MAX_SYNC_DELAY_MS);
    },
    'job:status': () => markStale([...JOBS, 'threads']),
    'order:status': () => markStale([...ORDERS, 'jobs', 'threads']),
    'notification:new': ({ kind }) =>
      markStale([...INBOX, ...(RESOURCES_BY_NOTIFICATION_KIND[kind] ?? ALL_RESOURCES)]),
    'notifications:read': () => markStale(INBOX),
    'thread:updated': () => markStale(CHAT),
    'message:new': message => receiveMessage(queryClient, message),
  });

  return () => {
    removeListeners();
    clearTimeout(batchTimeoutId);
    clearTimeout(syncTimeoutId);
  };
}
