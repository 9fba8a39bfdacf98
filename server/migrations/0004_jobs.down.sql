DROP TABLE advances, job_events, quotes, job_invitations, jobs;
DROP FUNCTION get_latitude_band;
