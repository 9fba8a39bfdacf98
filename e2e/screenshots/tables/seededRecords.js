const SEED_PASSWORD = 'ulofix-dev-1';

function signInAs(login) {
  return ({ api }) => api.signIn(`${login}@ulofix.test`, SEED_PASSWORD);
}

/** Loads the first record that `user` lists at `listUrl` and that has all of `fields`. */
function findRecord(user, listUrl, fields = {}) {
  return async ({ getValue }) => {
    const account = await getValue(user);
    const { items } = await account.get(listUrl);
    const match = items.find(item =>
      Object.entries(fields).every(([name, value]) => item[name] === value),
    );
    if (!match) {
      throw new Error(`${listUrl} of ${user} has no item with ${JSON.stringify(fields)}`);
    }
    return account.get(`${listUrl.split('?')[0]}/${match.id}`);
  };
}

/** The accounts and records of the dev server's sample data. */
export const SEEDED_RECORDS = {
  admin: ({ api }) => api.signInAdmin(),
  client: signInAs('client'),
  tenant: signInAs('tenant'),
  landlord: signInAs('landlord'),
  manager: signInAs('manager'),
  member: signInAs('member'),
  artisan: signInAs('artisan'),
  unverified: signInAs('unverified'),
  supplier: signInAs('supplier'),

  unapprovedJob: findRecord('tenant', '/jobs', { status: 'awaiting_owner_approval' }),
  openJob: findRecord('tenant', '/jobs', { status: 'open' }),
  overLimitJob: findRecord('tenant', '/jobs', { status: 'quoted' }),
  quotedJob: findRecord('client', '/jobs', { status: 'quoted' }),
  acceptedJob: findRecord('client', '/jobs', { status: 'accepted' }),
  startedJob: findRecord('client', '/jobs', { status: 'in_progress' }),
  doneJob: findRecord('client', '/jobs', { status: 'awaiting_confirmation', is_disputed: false }),
  disputedJob: findRecord('client', '/jobs', { is_disputed: true }),
  ratedJob: findRecord('client', '/jobs', { status: 'rated' }),

  openRequest: findRecord('manager', '/material-requests', { status: 'open' }),
  quotedRequest: findRecord('client', '/material-requests', { status: 'quoted' }),
  paidOrder: findRecord('manager', '/orders', { status: 'paid' }),
  receivedOrder: findRecord('client', '/orders', { status: 'received' }),
  catalogItem: findRecord('supplier', '/catalog-items?search=cement'),

  property: findRecord('landlord', '/properties', { name: 'Balogun Court' }),
  offplatformProperty: findRecord('manager', '/properties', { name: 'Okoro House' }),
  expiringTenancy: findRecord('manager', '/leases?filter=expiring'),
  tenancy: findRecord('tenant', '/leases?filter=own'),
  unpaidTenancy: findRecord('manager', '/leases?filter=rent_due'),
};
