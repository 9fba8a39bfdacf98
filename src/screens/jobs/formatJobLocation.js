import { joinParts } from '../../utils/text';

/** Returns the address if the viewer may see it, or else the area and the distance. */
export function formatJobLocation({ address, unit_label, area_name, distance_km }) {
  if (address) {
    return unit_label ? `${unit_label}, ${address}` : address;
  }
  return joinParts(formatDistance(distance_km), area_name);
}

function formatDistance(distanceKm) {
  return distanceKm === 0 ? 'Under 1 km' : distanceKm && `${distanceKm} km`;
}
