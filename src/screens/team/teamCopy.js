import { formatCount } from '../../utils/text';

export const ORG_ROLES = {
  member: {
    label: 'Member',
    description: 'Records units, leases and rent, and reports issues. Cannot approve.',
  },
  manager: {
    label: 'Manager',
    description: 'Also approves issues and quotes, pays and confirms work.',
  },
};

export const ORG_ROLE_OPTIONS = Object.entries(ORG_ROLES).map(([value, role]) => ({
  ...role,
  value,
}));

export function formatPropertyCount(count) {
  return count === 0 ? 'No properties' : formatCount(count, 'property', 'properties');
}
