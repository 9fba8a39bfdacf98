DROP TABLE favourites, professional_profiles, media, audit_entries, admin_sessions, admins,
    password_resets, signups, sessions, users;
