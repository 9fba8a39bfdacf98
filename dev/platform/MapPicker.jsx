import { useId } from 'react';
import { View } from 'react-native';

import './MapPicker.css';

const KM_PER_DEGREE = 111.2;
const VIEW_SIZE = 240;
const TILE_SIZE = 320;
const PIN_PATH = 'M0 0C-4-8-13-14-13-23a13 13 0 0 1 26 0C13-14 4-8 0 0Z';

function StreetPattern({ id, offsetX, offsetY }) {
  return (
    <pattern
      id={id}
      x={offsetX % TILE_SIZE}
      y={offsetY % TILE_SIZE}
      width={TILE_SIZE}
      height={TILE_SIZE}
      patternUnits="userSpaceOnUse"
    >
      <rect className="map-land" width={TILE_SIZE} height={TILE_SIZE} />
      <path className="map-park" d="M24 74h42v42H24zM214 224h52v52h-52z" />
      <rect className="map-water" x="218" y="28" width="44" height="84" rx="20" />
      <path
        className="map-street"
        d="M20 0v320M70 0v320M110 120v160M210 0v320M270 0v320M0 20h320M0 70h210M0 120h320M70 220h250M0 280h320"
      />
      <path
        className="map-road"
        d="M150 0c0 110 20 110 20 160s-20 60-20 160M0 170c110 0 110-12 160-12s60 12 160 12"
      />
    </pattern>
  );
}

/** A schematic map centred on the pin. Its streets are decoration; its scale is real. */
export function MapPicker({ point, center, radiusKm, onChangePoint, style }) {
  const patternId = useId();
  const focus = point ?? center;
  const spanKm = radiusKm > 0 ? radiusKm * 2.5 : 2;
  const unitsPerKm = VIEW_SIZE / spanKm;
  const unitsPerDegree = unitsPerKm * KM_PER_DEGREE;

  function handleClick({ clientX, clientY, currentTarget }) {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM().inverse(),
    );
    onChangePoint({ lat: focus.lat - y / unitsPerDegree, lng: focus.lng + x / unitsPerDegree });
  }

  function handleKeyDown({ key }) {
    if (key === 'Enter' || key === ' ') {
      onChangePoint(focus);
    }
  }

  const interactionProps = onChangePoint
    ? { role: 'button', tabIndex: 0, onClick: handleClick, onKeyDown: handleKeyDown }
    : { role: 'img' };

  return (
    <View style={style}>
      <svg
        className="map"
        aria-label="Map"
        viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
        {...interactionProps}
      >
        <StreetPattern
          id={patternId}
          offsetX={-focus.lng * unitsPerDegree}
          offsetY={focus.lat * unitsPerDegree}
        />
        <rect x="-1000" y="-1000" width="2000" height="2000" fill={`url(#${patternId})`} />
        {point && radiusKm > 0 && <circle className="map-radius" r={radiusKm * unitsPerKm} />}
        {point && (
          <>
            <path className="map-pin" d={PIN_PATH} />
            <circle className="map-pin-center" cy="-23" r="5" />
          </>
        )}
      </svg>
    </View>
  );
}
