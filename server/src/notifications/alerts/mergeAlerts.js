import { groupBy, listDistinct } from '@ridebell/domain';
import { joinSentences } from '../messages/phrases.js';

/** Merges the alerts of one action into one per user, titled `formatTitle(alertCount)`. */
export function mergeAlertsByUser(alerts, formatTitle) {
  return [...groupBy(alerts, (alert) => alert.recipient.userId).values()].map((userAlerts) => {
    const [firstAlert] = userAlerts;
    if (userAlerts.length === 1) return firstAlert;
    const riderIds = listDistinct(userAlerts.flatMap((alert) => alert.recipient.riderIds));
    return {
      ...firstAlert,
      recipient: { ...firstAlert.recipient, riderIds },
      title: formatTitle(userAlerts.length),
      body: joinSentences(userAlerts.map((alert) => alert.body)),
    };
  });
}
