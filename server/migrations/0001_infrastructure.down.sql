DROP TABLE outgoing_emails, attempt_counters;
DROP FUNCTION reject_modification, distance_km;
