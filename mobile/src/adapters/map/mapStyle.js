import { colors } from '../../styles/tokens';

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHiddenRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Google Maps style rules. A later rule overrides an earlier one. */
export const GOOGLE_MAP_STYLE = [
  createColorRule('all', 'geometry', colors.sheetBackground),
  createColorRule('all', 'labels.text.fill', colors.foregroundSubtle),
  createColorRule('all', 'labels.text.stroke', colors.background),
  createColorRule('administrative', 'geometry.stroke', colors.controlBackground),
  createColorRule('landscape.man_made', 'geometry.stroke', colors.controlBackground),
  createColorRule('poi', 'geometry', colors.cardBackground),
  createColorRule('road', 'geometry', colors.controlBackground),
  createColorRule('water', 'geometry', colors.background),
  createHiddenRule('all', 'labels.icon'),
  createHiddenRule('poi.business', 'all'),
  createHiddenRule('transit', 'all'),
];
