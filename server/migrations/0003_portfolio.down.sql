DROP FUNCTION find_property_access;
DROP VIEW property_access, named_orgs;
DROP FUNCTION is_lease_expiring, is_lease_current, calculate_arrears, calculate_rent_due;
DROP TABLE invitations, rent_payments, leases, units, property_assignments, properties, org_members, orgs;
DROP FUNCTION find_next_rent_due_date, find_rent_due_date, count_rent_periods, add_rent_periods, get_months_per_period;
DROP COLLATION natural_order;
