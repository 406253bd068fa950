import { indexById } from '@ridebell/domain';
import { useState } from 'react';

/** Holds the riders that are chosen from `query`, a paged list, across its searches and filters. */
export function useRiderSelection(query, { initialRiders, lockedRiderIds, maxCount }) {
  const [riderById, setRiderById] = useState(() => indexById(initialRiders));
  const isLocked = (rider) => lockedRiderIds.includes(rider.id);
  const isSelected = (rider) => riderById.has(rider.id);
  const listSelectableRiders = ({ data }) => data?.items.filter((rider) => !isLocked(rider)) ?? [];
  const selectableRiders = listSelectableRiders(query);
  const areAllSelected = selectableRiders.length > 0 && selectableRiders.every(isSelected);

  function selectRiders(riders) {
    setRiderById((selection) => new Map([...selection, ...indexById(riders)]));
  }

  function deselectRiders(riders) {
    const removedById = indexById(riders);
    setRiderById((selection) => new Map([...selection].filter(([id]) => !removedById.has(id))));
  }

  // Loading stops once the limit is exceeded, because such a selection can't be confirmed.
  async function loadMatchingRiders() {
    let result = query;
    while (result.hasNextPage && listSelectableRiders(result).length <= maxCount) {
      result = await query.fetchNextPage();
      if (result.isError) return [];
    }
    return listSelectableRiders(result);
  }

  async function toggleAll() {
    if (areAllSelected) deselectRiders(selectableRiders);
    else selectRiders(await loadMatchingRiders());
  }

  return {
    riders: [...riderById.values()],
    hasChanges: riderById.size !== initialRiders.length || !initialRiders.every(isSelected),
    canToggleAll: selectableRiders.length > 0 && !query.isPlaceholderData,
    areAllSelected,
    isLocked,
    isSelected,
    toggleRider: (rider) => (isSelected(rider) ? deselectRiders([rider]) : selectRiders([rider])),
    toggleAll,
  };
}
