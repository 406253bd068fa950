import ManifestDetailScreen from './ManifestDetailScreen';

export const DETAIL_ROUTES = { ManifestDetail: ManifestDetailScreen };
