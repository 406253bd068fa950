import { useState } from 'react';

function findOnlyExactMatch({ suggestedRiders }) {
  const matches = suggestedRiders.filter((rider) => rider.isExactMatch);
  return matches.length === 1 ? matches[0] : null;
}

/** The riders that the admin has chosen for each of `requests`. None is chosen by default. */
export function useRiderChoices(requests) {
  const [ridersByRequestId, setRidersByRequestId] = useState({});
  const listChosenRiders = (request) => ridersByRequestId[request.id] ?? [];
  const matchableRequests = requests.filter(
    (request) => listChosenRiders(request).length === 0 && findOnlyExactMatch(request),
  );

  function setRiderChosen(request, rider, isChosen) {
    // A rider's own account links to one rider only.
    const keptRiders =
      request.role === 'rider' ? [] : listChosenRiders(request).filter(({ id }) => id !== rider.id);
    const riders = isChosen ? [...keptRiders, rider] : keptRiders;
    setRidersByRequestId({ ...ridersByRequestId, [request.id]: riders });
  }

  function chooseExactMatches() {
    const entries = matchableRequests.map((request) => [request.id, [findOnlyExactMatch(request)]]);
    setRidersByRequestId({ ...ridersByRequestId, ...Object.fromEntries(entries) });
  }

  return {
    listChosenRiders,
    setRiderChosen,
    chooseExactMatches,
    exactMatchCount: matchableRequests.length,
    approvals: requests
      .map((request) => ({ request, riders: listChosenRiders(request) }))
      .filter(({ riders }) => riders.length > 0),
  };
}
