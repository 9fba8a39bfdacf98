DROP TABLE outgoing_emails, attempt_counters;
DROP FUNCTION reject_modification, matching_distance_km, distance_km;
DROP EXTENSION pg_trgm, btree_gist;
