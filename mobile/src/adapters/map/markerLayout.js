/** The diameter of a marker's disc and of its image, in points. */
export const MARKER_SIZE = 36;

/** The diameter of the selection ring. Its center is the marker's point. */
export const RING_SIZE = 42;

export const LABEL_HEIGHT = 22;
export const MAX_LABEL_WIDTH = 140;

/** Vehicles are drawn above stops, and the selected marker above both. */
export function getMarkerZIndex({ icon, isSelected }) {
  if (isSelected) return 3;
  return icon === 'vehicle' ? 2 : 1;
}
