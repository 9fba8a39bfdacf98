import { formatInteger } from '../../utils/decimal';
import { formatCount, joinParts } from '../../utils/text';

export const NO_MATCHING_PROPERTIES = {
  icon: 'magnify',
  title: 'No matching properties',
  message: 'Try a street, an area, or the name of an owner or a tenant.',
};

export function getPropertyTitle(property) {
  return property.name ?? property.address;
}

/** The area, then whichever of the owner and the hired manager the viewer is not. */
export function describePropertyParties(property) {
  if (property.viewer_role !== 'owner') {
    return joinParts(property.area_name, property.owner_name);
  }
  const managerName = property.manager_org_name;
  return joinParts(property.area_name, managerName && `Managed by ${managerName}`);
}

/** Takes a property or a portfolio summary. */
export function formatOccupancy({ occupied_unit_count: occupiedCount, unit_count: unitCount }) {
  if (unitCount === 0) {
    return 'No units yet';
  }
  return `${formatInteger(occupiedCount)} of ${formatCount(unitCount, 'unit')} let`;
}
