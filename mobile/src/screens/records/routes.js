import RiderDetailScreen from './RiderDetailScreen';

export const RECORD_ROUTES = { RiderDetail: RiderDetailScreen };
