import { getCandidateId, storeUniqueAlerts } from '../notifications/storeUniqueAlerts.js';

/** Sends the candidates of one manifest, without a query for those that this process has recorded. */
export async function sendTimedAlerts(context, { alertLevels }, candidates) {
  const newCandidates = candidates.filter(
    (candidate) => candidate.level > (alertLevels.get(getCandidateId(candidate)) ?? 0),
  );
  await storeUniqueAlerts(context, newCandidates);
  for (const candidate of newCandidates) {
    alertLevels.set(getCandidateId(candidate), candidate.level);
  }
}
