DROP VIEW thread_members;
DROP TABLE thread_reads, messages, threads, notifications;
