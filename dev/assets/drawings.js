import { BELL_PATH, BELL_VIEW_BOX_SIZE } from '@ridebell/mobile/src/components/brand/bellShape.js';
import { colors } from '@ridebell/mobile/src/styles/tokens.js';

/** Even-odd paths in a 36 by 36 view box. */
export const MARKER_ICON_PATHS = {
  vehicle:
    'M13.5 9.5h9a3 3 0 0 1 3 3V25a1.5 1.5 0 0 1-3 .5v-1h-9v1a1.5 1.5 0 0 1-3-.5V12.5a3 3 0 0 1 3-3zM15 11v1h6v-1zm-2.8 2.4v4.8h5.2v-4.8zm6.4 0v4.8h5.2v-4.8zm-4.9 6.7a1.3 1.3 0 1 0 0 2.6 1.3 1.3 0 0 0 0-2.6zm8.6 0a1.3 1.3 0 1 0 0 2.6 1.3 1.3 0 0 0 0-2.6z',
  pickup:
    'M18 9.5c-3.6 0-6.3 2.7-6.3 6.1 0 4.4 6.3 11.6 6.3 11.6s6.3-7.2 6.3-11.6c0-3.4-2.7-6.1-6.3-6.1zm0 3.9a2.4 2.4 0 1 1 0 4.8 2.4 2.4 0 0 1 0-4.8z',
  dropoff: 'M11.5 11c5-2.6 8.5 2.2 14-.2v9.4c-5 2.2-8-1.6-12.2-.4v6.3a.9.9 0 0 1-1.8 0z',
  home: 'M18 9l9.2 8.6h-2.6v7.9h-4.7v-5.6h-3.8v5.6h-4.7v-7.9H8.8z',
};

/** Returns the bell as SVG. `scale` is the bell's share of the image's side. */
export function drawBell({ scale, fill = 'url(#gold)', hasBackground = false }) {
  const side = BELL_VIEW_BOX_SIZE / scale;
  const margin = (side - BELL_VIEW_BOX_SIZE) / 2;
  return `
    <svg viewBox="0 0 ${side} ${side}">
      <linearGradient id="gold" x2="1" y2="1">
        <stop stop-color="${colors.accentHighlight}" />
        <stop offset="1" stop-color="${colors.accent}" />
      </linearGradient>
      <linearGradient id="background" x2="0" y2="1">
        <stop stop-color="${colors.controlBackground}" />
        <stop offset="1" stop-color="${colors.background}" />
      </linearGradient>
      <rect width="100%" height="100%" fill="${hasBackground ? 'url(#background)' : 'none'}" />
      <path d="${BELL_PATH}" fill="${fill}" fill-rule="evenodd"
        transform="translate(${margin} ${margin})" />
    </svg>`;
}

/** Returns a map marker as SVG. */
export function drawMarker(iconPath, color) {
  return `
    <svg viewBox="0 0 36 36">
      <circle cx="18" cy="18" r="18" fill="${colors.background}" />
      <circle cx="18" cy="18" r="15" fill="${color}" />
      <path d="${iconPath}" fill="${colors.onAccent}" fill-rule="evenodd" />
    </svg>`;
}
