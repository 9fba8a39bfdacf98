export function buildHome(overrides) {
  return {
    tasks: [],
    invitations: [],
    upcoming_visits: [],
    active_jobs: [],
    tenancies: [],
    approvals: [],
    ...overrides,
  };
}
