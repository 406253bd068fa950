import { createContext } from 'react';

export const ProjectionContext = createContext(null);

/**
 * Returns an equirectangular projection that fits `region` inside the padded area of a view of
 * `size`, magnified by `zoom` and moved by the drag `offset`.
 */
export function createProjection({ region, zoom, offset, size, edgePadding }) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = edgePadding ?? {};
  const width = Math.max(size.width - left - right, 1);
  const height = Math.max(size.height - top - bottom, 1);
  const longitudeRatio = Math.cos((region.latitude * Math.PI) / 180);
  const yScale =
    zoom * Math.min(height / region.latitudeDelta, width / region.longitudeDelta / longitudeRatio);
  const xScale = yScale * longitudeRatio;

  return {
    size,
    center: { lat: region.latitude + offset.y / yScale, lng: region.longitude - offset.x / xScale },
    projectPoint: ({ lat, lng }) => ({
      x: left + width / 2 + offset.x + (lng - region.longitude) * xScale,
      y: top + height / 2 + offset.y - (lat - region.latitude) * yScale,
    }),
  };
}
