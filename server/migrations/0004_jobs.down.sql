DROP TABLE advances, job_events, quotes, job_invitations, jobs;
