import { useNearestPlace } from '../../api/places';
import { usePlatform } from '../../platform/PlatformContext';
import { IconLabel } from '../Icon';
import { ErrorNotice, Notice } from '../Notice';

const POSITION_FAILURE_MESSAGES = {
  denied: 'Location access was not allowed. Type the address or pick it on the map.',
  blocked: 'Location access is off for Ulofix. Type the address, or allow it in Settings.',
  unavailable: 'We could not find where you are. Type the address or pick it on the map.',
};

/** Says where the point is, or why the typed address has none. */
export function MatchStatus({ location, matchQuery, isTyping }) {
  const match = matchQuery.data;
  if (location.point) {
    return <PointLabel point={location.point} match={location.isPinned ? undefined : match} />;
  }
  if (isTyping || matchQuery.isFetching) {
    return <IconLabel icon="magnify" label="Finding this address…" />;
  }
  if (matchQuery.isPaused) {
    return <IconLabel icon="cloud-off-outline" label="We will look this up when you are online." />;
  }
  if (match === undefined) {
    return <ErrorNotice error={matchQuery.error} onRetry={matchQuery.refetch} />;
  }
  const label = match
    ? `${match.name} is a big place. Add the area, or pick the spot on the map.`
    : 'We do not know this address. Add the area and city, or pick it on the map.';
  return <IconLabel icon="map-marker-question-outline" label={label} color="warning" />;
}

function PointLabel({ point, match }) {
  const { data: nearestPlace } = useNearestPlace(match ? undefined : point);
  const pinLabel = nearestPlace ? `Pinned near ${formatPlace(nearestPlace)}` : 'Location pinned';
  return (
    <IconLabel
      icon="map-marker-check"
      label={match ? `Matched to ${formatPlace(match)}` : pinLabel}
      color="success"
    />
  );
}

function formatPlace({ name, state }) {
  return name === state ? name : `${name}, ${state}`;
}

export function PositionFailureNotice({ status }) {
  const { system } = usePlatform();
  if (!status) {
    return null;
  }
  const actions =
    status === 'blocked' ? [{ label: 'Open Settings', onPress: system.openSettings }] : [];
  return <Notice tone="warning" message={POSITION_FAILURE_MESSAGES[status]} actions={actions} />;
}
