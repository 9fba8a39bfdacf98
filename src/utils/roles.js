/** How each value of the API's `Role` is presented. `label` is the short form. */
export const ROLES = {
  client: {
    label: 'Client',
    title: 'Tenant or homeowner',
    description: 'I need repairs or materials',
    icon: 'home-outline',
  },
  landlord: {
    label: 'Landlord',
    title: 'Landlord',
    description: 'I own property that I let out',
    icon: 'key-outline',
  },
  manager: {
    label: 'Manager',
    title: 'Property manager',
    description: 'I look after property for owners',
    icon: 'office-building-outline',
  },
  artisan: {
    label: 'Artisan',
    title: 'Artisan',
    description: 'I do repairs and want jobs',
    icon: 'hammer-wrench',
  },
  supplier: {
    label: 'Supplier',
    title: 'Supplier',
    description: 'I sell building materials',
    icon: 'storefront-outline',
  },
};

export const ROLE_OPTIONS = Object.entries(ROLES).map(([value, role]) => ({
  ...role,
  value,
  label: role.title,
}));

export function isProfessionalRole(role) {
  return role === 'artisan' || role === 'supplier';
}

export function isPortfolioRole(role) {
  return role === 'landlord' || role === 'manager';
}

/** Returns the user's profile of that kind, or undefined before it has been set up. */
export function findProfessionalProfile(user, kind) {
  return user.professional_profiles.find(profile => profile.kind === kind);
}
