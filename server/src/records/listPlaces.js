import { addDays, getLocalDate } from '@ridebell/domain';
import { sql } from 'drizzle-orm';
import { matchesSearch } from '../db/conditions.js';
import { createSinglePage } from '../http/pagination.js';

const GROUP_STOP_LOOKBACK_DAYS = 366;

/** Lists the pinned places of the organization's riders and group trips, most used first. */
export async function listPlaces({ database, clock }, organization, { search, limit }) {
  const firstDate = addDays(
    getLocalDate(clock.now(), organization.timeZone),
    -GROUP_STOP_LOOKBACK_DAYS,
  );
  const searchedText = sql`concat_ws(' ', place ->> 'label', place ->> 'address')`;
  // `materialized` runs the search once per place, not once per use. With a join in place of the
  // array, PostgreSQL reads the stops of every manifest.
  const { rows } = await database.execute(sql`
    with place_uses as (
      select unnest(array[default_pickup, default_dropoff]) as place from riders
        where org_id = ${organization.id} and deleted_at is null
      union all
      select place from stops where manifest_id = any(array(
        select id from manifests
          where org_id = ${organization.id} and kind = 'group' and date >= ${firstDate}
      ))
    ), places as materialized (
      select place, count(*) as use_count from place_uses group by place
    )
    select place from places
    where place ->> 'lat' is not null and ${matchesSearch(searchedText, search)}
    order by use_count desc, place ->> 'address'
    limit ${limit}`);
  return createSinglePage(rows.map((row) => row.place));
}
