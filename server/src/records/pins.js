import { createTextSchema, hasCoordinates, isSamePlace, LIMITS } from '@ridebell/domain';
import { and, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyOf, matchesSearch } from '../db/conditions.js';
import { riders } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { createNotFoundError } from '../http/errors.js';
import { definePagination } from '../http/pagination.js';
import { isEffectiveChange } from '../manifests/commitChanges.js';
import { isRecordOf } from './recordQueries.js';
import { lacksPin } from './riderRecords.js';
import { saveRiderChanges } from './saveRiderChanges.js';

const LISTED_NAME_COUNT = 5;

/** Returns SQL for a key of `text` that ignores case, spacing and punctuation. */
function toAddressKey(text) {
  return sql`trim(regexp_replace(lower(${text}), '[[:space:].,#]+', ' ', 'g'))`;
}

/** Returns SQL for a place's address, or for its name if it has no address. */
function getAddressText(place) {
  return sql`coalesce(nullif(${place} ->> 'address', ''), ${place} ->> 'label')`;
}

function selectUnpinnedAddresses(database, orgId) {
  const place = sql`rider_places.place`;
  const addressKey = toAddressKey(getAddressText(place));
  return database
    .select({
      addressKey: addressKey.as('address_key'),
      address: sql`mode() within group (order by ${getAddressText(place)})`.as('address'),
      label: sql`max(${place} ->> 'label')`.as('label'),
      riderCount: sql`count(distinct riders.id)::int`.as('rider_count'),
      riderNames: sql`(array_agg(distinct riders.name))[1:${LISTED_NAME_COUNT}]`.as('rider_names'),
      totalCount: sql`(count(*) over ())::int`.as('total_count'),
    })
    .from(riders)
    .crossJoin(sql`unnest(array[default_pickup, default_dropoff]) as rider_places(place)`)
    .where(and(isRecordOf(riders, orgId), lacksPin(place)))
    .groupBy(addressKey)
    .as('addresses');
}

/** Returns a page of the distinct addresses that need a map pin, those with most riders first. */
export async function listUnpinnedAddresses({ database }, organization, query) {
  const addresses = selectUnpinnedAddresses(database, organization.id);
  const fetchPage = definePagination([
    {
      column: sql`-${addresses.riderCount}`,
      schema: z.int32(),
      getValue: (row) => -row.riderCount,
    },
    {
      column: addresses.addressKey,
      schema: createTextSchema('cursor', LIMITS.notesLength),
      getValue: (row) => row.addressKey,
    },
  ]);
  const { items, nextCursor } = await fetchPage(
    database.select().from(addresses),
    matchesSearch(sql`concat_ws(' ', ${addresses.label}, ${addresses.address})`, query.search),
    query,
  );
  return {
    items: items.map(({ addressKey, totalCount, ...item }) => item),
    nextCursor,
    totalCount: items[0]?.totalCount ?? 0,
  };
}

/** Sets `pin` on each default place at `address` that has no pin, or that is at `previousPin`. */
export function setAddressPin(context, organization, { address, pin, previousPin }) {
  const isAtAddress = (place) =>
    sql`${toAddressKey(getAddressText(place))} = ${toAddressKey(address)}`;
  const hasPickup = isAtAddress(riders.defaultPickup);
  const hasDropoff = isAtAddress(riders.defaultDropoff);
  const applyPin = (place) =>
    !hasCoordinates(place) || (previousPin && isSamePlace(place, previousPin))
      ? { ...place, ...pin }
      : place;

  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const rows = await transaction.database
      .select({ rider: riders, isPickup: hasPickup, isDropoff: hasDropoff })
      .from(riders)
      .where(and(isRecordOf(riders, organization.id), or(hasPickup, hasDropoff)));
    const changes = rows
      .map(({ rider, isPickup, isDropoff }) => ({
        before: rider,
        after: {
          ...rider,
          defaultPickup: isPickup ? applyPin(rider.defaultPickup) : rider.defaultPickup,
          defaultDropoff: isDropoff ? applyPin(rider.defaultDropoff) : rider.defaultDropoff,
        },
      }))
      .filter(isEffectiveChange);
    return savePlaceChanges(transaction, organization, changes);
  });
}

/** Makes `place`, such as a corner stop, the default pickup of each of `riderIds`. */
export function setSharedPickup(context, organization, { riderIds, place }) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const chosenRiders = await transaction.database
      .select()
      .from(riders)
      .where(and(isRecordOf(riders, organization.id), isAnyOf(riders.id, riderIds)));
    if (chosenRiders.length < riderIds.length) throw createNotFoundError('rider');
    const changes = chosenRiders.map((before) => ({
      before,
      after: { ...before, defaultPickup: place },
    }));
    return savePlaceChanges(transaction, organization, changes);
  });
}

async function savePlaceChanges(transaction, organization, changes) {
  const { addressChangedCount } = await saveRiderChanges(transaction, organization, changes);
  return { updatedCount: changes.length, addressChangedCount };
}
