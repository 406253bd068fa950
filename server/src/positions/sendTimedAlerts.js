import { getCandidateId, storeTimedAlerts } from '../notifications/storeTimedAlerts.js';

/** Sends the candidates of one manifest, without a query for those that this process has recorded. */
export async function sendTimedAlerts(context, { alertLevels }, candidates) {
  const newCandidates = candidates.filter(
    (candidate) => candidate.level > (alertLevels.get(getCandidateId(candidate)) ?? 0),
  );
  await storeTimedAlerts(context, newCandidates);
  for (const candidate of newCandidates)
    alertLevels.set(getCandidateId(candidate), candidate.level);
}
