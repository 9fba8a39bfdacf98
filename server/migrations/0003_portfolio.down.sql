DROP VIEW property_access;
DROP TABLE rent_payments, leases, units, property_assignments, properties, org_members, orgs;
