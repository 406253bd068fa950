import { STOP_STATE_STYLES } from './statusStyles';

const STATE_PRECEDENCE = ['arrived', 'pending', 'onboard', 'done', 'no_show', 'cancelled'];
const UNSERVED_STYLE = { label: 'Not served', tone: 'neutral' };

/** Returns the chip for the state of a stop group, or null while it waits to be served. */
export function getStopGroupStateStyle({ stops, isOpen }) {
  const state = STATE_PRECEDENCE.find((name) => stops.some((stop) => stop.state === name));
  if (state !== 'pending') return STOP_STATE_STYLES[state];
  return isOpen ? null : UNSERVED_STYLE;
}
