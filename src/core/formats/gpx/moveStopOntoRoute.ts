import {
  getBearingAtDistance,
  getPointAtDistance,
  measureBearingDeg,
  type MeasuredPolyline,
} from '@core/geometry';
import type { Units } from '@core/models';

import { type ExportStop, isOffRoute } from '../exportRoute';
import { truncateUtf8 } from '../plainText';
import { CATEGORY_CODES } from '../receivers';

const MAX_SHORT_NAME_SIZE_BYTES = 15;

const OFFSET_UNITS = {
  km: { small: 'm', smallUnitM: 1, largeUnitM: 1000 },
  mi: { small: 'ft', smallUnitM: 0.3048, largeUnitM: 1609.344 },
};

/**
 * Returns `stop` at its own distance along the line, with a name that fits a device's screen:
 * "Water 300m L". The note keeps the full name and the true position.
 */
export function moveStopOntoRoute(
  stop: ExportStop,
  polyline: MeasuredPolyline,
  units: Units,
): ExportStop {
  const { lat, lon } = getPointAtDistance(polyline, stop.distAlongM);
  const turnDeg =
    measureBearingDeg({ lat, lon }, stop) - getBearingAtDistance(polyline, stop.distAlongM);
  const side = (turnDeg + 360) % 360 < 180 ? 'R' : 'L';
  const suffix = isOffRoute(stop) ? ` ${formatOffset(stop.distFromRouteM, units)} ${side}` : '';
  const name = truncateUtf8(describeStop(stop), MAX_SHORT_NAME_SIZE_BYTES - suffix.length) + suffix;

  const heading = `${stop.name} (${stop.lat.toFixed(5)}, ${stop.lon.toFixed(5)})`;
  return { ...stop, lat, lon, name, note: stop.note ? `${heading}\n${stop.note}` : heading };
}

/** Puts what the stop offers first, because the end of the name is cut. */
function describeStop(stop: ExportStop): string {
  const { label } = CATEGORY_CODES[stop.category];
  if (label === null) return stop.name;
  if (isOffRoute(stop)) return label;
  return stop.name.startsWith(label) ? stop.name : `${label} ${stop.name}`;
}

function formatOffset(distanceM: number, units: Units): string {
  const { small, smallUnitM, largeUnitM } = OFFSET_UNITS[units];
  const smallValue = Math.round(distanceM / smallUnitM / 10) * 10;
  if (smallValue < 1000) return `${smallValue}${small}`;
  return `${(distanceM / largeUnitM).toFixed(1)}${units}`;
}
