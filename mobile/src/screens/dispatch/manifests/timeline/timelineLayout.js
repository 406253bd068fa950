import { getMinutesBetween } from '@ridebell/domain';

export const NAME_COLUMN_WIDTH = 104;
export const HOUR_WIDTH = 88;
export const LANE_HEIGHT = 48;
export const MAX_FONT_SCALE = 1.2;

/** Returns the distance of `instant` from the first of `hours`, limited to the timeline's width. */
export function getInstantOffset(instant, hours) {
  const hourOffset = getMinutesBetween(hours[0], instant) / 60;
  return Math.min(hours.length, Math.max(0, hourOffset)) * HOUR_WIDTH;
}

export function getRowHeight({ lanes }) {
  return Math.max(1, lanes.length) * LANE_HEIGHT;
}
