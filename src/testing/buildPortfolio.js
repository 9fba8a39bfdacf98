export function buildProperty(overrides) {
  return {
    id: 'property-1',
    address: '14 Ikorodu Road, Yaba',
    area_name: 'Yaba, Lagos',
    lat: 6.5095,
    lng: 3.3711,
    owner_user_id: 'landlord-1',
    owner_name: 'Chinedu Okafor',
    unit_count: 4,
    occupied_unit_count: 3,
    active_job_count: 0,
    expiring_lease_count: 0,
    arrears_kobo: 0,
    viewer_role: 'owner',
    allowed_actions: [
      'manage_units',
      'report_issue',
      'edit',
      'archive',
      'set_spending_limit',
      'hire_manager',
    ],
    is_archived: false,
    ...overrides,
  };
}

export function buildUnit(overrides) {
  return {
    id: 'unit-1',
    property_id: 'property-1',
    label: 'Flat 1',
    is_archived: false,
    ...overrides,
  };
}

/** As its landlord sees it: ₦1,200,000 due and ₦900,000 paid. */
export function buildLease(overrides) {
  return {
    id: 'lease-1',
    unit_id: 'unit-1',
    unit_label: 'Flat 1',
    property_id: 'property-1',
    address: '14 Ikorodu Road, Yaba',
    landlord_name: 'Chinedu Okafor',
    landlord_contact: { id: 'landlord-1', name: 'Chinedu Okafor', phone: '+2348031234567' },
    tenant_user_id: 'tenant-1',
    tenant: { id: 'tenant-1', name: 'Amina Bello', phone: '+2349120000001' },
    invite_email: 'amina@example.com',
    rent_kobo: 120_000_000,
    rent_cycle: 'yearly',
    start_date: '2026-03-01',
    end_date: '2027-02-28',
    status: 'active',
    is_cancelled: false,
    is_expiring: false,
    due_kobo: 120_000_000,
    paid_kobo: 90_000_000,
    arrears_kobo: 30_000_000,
    allowed_actions: ['record_payment', 'edit', 'renew', 'end'],
    ...overrides,
  };
}

export function buildLeaseDetail(leaseOverrides) {
  const payment = {
    id: 'payment-1',
    lease_id: 'lease-1',
    amount_kobo: 90_000_000,
    paid_on: '2026-03-02',
    note: '',
    receipt_number: 'RENT-000001',
    recorded_by: { id: 'landlord-1', name: 'Chinedu Okafor' },
    is_voided: false,
  };
  return { lease: buildLease(leaseOverrides), due_dates: ['2026-03-01'], payments: [payment] };
}

export function buildInvitation(overrides) {
  return {
    id: 'invitation-1',
    kind: 'team_member',
    status: 'pending',
    email: 'amina@example.com',
    inviter: { id: 'manager-1', name: 'Funke Adeyemi' },
    subject: 'Mainland Estates',
    role: 'member',
    property_count: 2,
    created_at: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildTeam(overrides) {
  const member = {
    user: { id: 'member-1', name: 'Tega Fashola' },
    email: 'tega@example.com',
    role: 'member',
    property_ids: ['property-1'],
  };
  return {
    org: { id: 'org-1', name: 'Mainland Estates', owner_user_id: 'manager-1' },
    members: [member],
    memberships: [],
    managers: [],
    sent_invitations: [],
    ...overrides,
  };
}
