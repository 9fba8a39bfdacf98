DROP TABLE favourites, professional_profiles, media, audit_entries, admin_sessions, admins, sessions, users;
