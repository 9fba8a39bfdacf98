DROP TABLE advances, job_events, quotes, jobs;
