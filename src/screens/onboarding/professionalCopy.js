/** The wording that differs between the two kinds of professional. */
export const PROFESSIONAL_COPY = {
  artisan: {
    profileTitle: 'Trades and service area',
    locationLabel: 'Where are you based?',
    radiusLabel: 'How far will you travel? (km)',
    workNoun: 'jobs',
  },
  supplier: {
    profileTitle: 'Shop and delivery area',
    locationLabel: 'Where is your shop?',
    radiusLabel: 'How far do you deliver? (km)',
    workNoun: 'requests',
  },
};

/** `Within 10 km of Yaba` */
export function formatServiceArea(profile) {
  return `Within ${profile.radius_km} km of ${profile.area_name}`;
}

export const NAME_CHANGE_HINT =
  'If you change it, you cannot send quotes until we have checked it against your ID.';
