import { canServeLinkedUsers, isCancelledTrip } from '@ridebell/domain';
import { serializeOrganization } from '../access/organizationAccess.js';
import { listLinkedRiders } from '../access/riderAccess.js';
import { createSinglePage } from '../http/pagination.js';
import { findLatestEvent } from './latestEvent.js';
import { listTripsOfRider } from './riderTrips.js';

const FIRST_PAGE_SIZE = 4;
const LATER_PAGE_SIZE = 200;

function isExpectedTrip(trip) {
  return !isCancelledTrip(trip) && !trip.isOverdue;
}

/** Lists upcoming trips through the first expected one, which a long absence puts on a later page. */
async function listLeadingTrips(context, riderId) {
  const trips = [];
  let page = { nextCursor: undefined };
  do {
    const limit = page.nextCursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE;
    page = await listTripsOfRider(context, riderId, {
      period: 'upcoming',
      limit,
      cursor: page.nextCursor,
    });
    trips.push(...page.items);
  } while (page.nextCursor && !trips.some(isExpectedTrip));
  return trips;
}

async function loadTripFields(context, riderId) {
  const trips = await listLeadingTrips(context, riderId);
  const expectedTrips = trips.filter(isExpectedTrip);
  // A manifest that its driver forgot to finish must not hide the next real trip.
  const nextTrip =
    expectedTrips.find((trip) => trip.status === 'in_progress') ??
    expectedTrips[0] ??
    trips.find((trip) => !isCancelledTrip(trip)) ??
    null;
  const cancelledTrip =
    trips.find(
      (trip) => isCancelledTrip(trip) && (!nextTrip || trip.pickupAt < nextTrip.pickupAt),
    ) ?? null;
  return { nextTrip, cancelledTrip, latestEvent: await findLatestEvent(context, riderId) };
}

async function createRiderCard(context, { rider, organization, role }) {
  const isServiceAvailable = canServeLinkedUsers(organization);
  return {
    id: rider.id,
    name: rider.name,
    role,
    organization: serializeOrganization(organization, role),
    isServiceAvailable,
    ...(isServiceAvailable
      ? await loadTripFields(context, rider.id)
      : { nextTrip: null, cancelledTrip: null, latestEvent: null }),
  };
}

/** Lists a user's riders at every provider. `cancelledTrip` is a cancelled trip before `nextTrip`. */
export async function listRiderCards(context, userId) {
  const links = await listLinkedRiders(context.database, userId);
  return createSinglePage(await Promise.all(links.map((link) => createRiderCard(context, link))));
}
