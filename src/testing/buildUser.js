export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'ada@example.com',
    email_verified: true,
    name: 'Ada Obi',
    phone: '+2348031234567',
    roles: ['client'],
    professional_profiles: [],
    created_at: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildProfessionalProfile(overrides) {
  return {
    kind: 'artisan',
    trades: ['plumbing'],
    lat: 6.5095,
    lng: 3.3711,
    area_name: 'Yaba',
    radius_km: 10,
    verification: 'verified',
    documents: [],
    rating_avg: 0,
    rating_count: 0,
    ...overrides,
  };
}

/** Builds a user whose one role has a profile: a verified artisan by default. */
export function buildProfessionalUser(profileOverrides) {
  const profile = buildProfessionalProfile(profileOverrides);
  return buildUser({ roles: [profile.kind], professional_profiles: [profile] });
}
