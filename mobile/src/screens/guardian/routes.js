import RiderTripsScreen from './RiderTripsScreen';

export const GUARDIAN_ROUTES = { RiderTrips: RiderTripsScreen };
