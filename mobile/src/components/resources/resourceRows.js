import { normalizeSearchText } from '@ridebell/domain';
import { RECORD_TYPES } from '../../utils/recordTypes';

const STATUS_HEADINGS = { available: 'Available', busy: 'Busy', too_small: 'Too small' };

/** Lists the classified resources that match `search`, with a heading row before each status. */
export function listResourceRows(classifications, resourceType, search) {
  const { getTitle } = RECORD_TYPES[resourceType];
  const searchText = normalizeSearchText(search);
  const matches = classifications.filter(({ resource }) =>
    normalizeSearchText(`${getTitle(resource)} ${resource.plate ?? ''}`).includes(searchText),
  );
  return Object.entries(STATUS_HEADINGS).flatMap(([status, heading]) => {
    const rows = matches
      .filter((match) => match.status === status)
      .map((match) => ({ ...match, id: match.resource.id }));
    return rows.length > 0 ? [{ id: status, heading }, ...rows] : [];
  });
}
