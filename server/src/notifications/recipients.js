/**
 * Lists one recipient per user, as `{ userId, recipientType, riderIds, alertSettings }`. A user who
 * is both staff and linked to one of `riderIds` receives the alert as a linked user.
 */
export function listRecipients(
  audience,
  { riderIds = [], driverIds = [], includesDispatch = false },
) {
  const recipientByUserId = new Map();

  function addRecipients(members, recipientType) {
    for (const { userId, riderId, alertSettings } of members) {
      if (!recipientByUserId.has(userId)) {
        recipientByUserId.set(userId, { userId, recipientType, riderIds: [], alertSettings });
      }
      const recipient = recipientByUserId.get(userId);
      if (riderId && !recipient.riderIds.includes(riderId)) recipient.riderIds.push(riderId);
    }
  }

  for (const riderId of riderIds) {
    addRecipients(audience.linkedMembersByRiderId.get(riderId) ?? [], 'linked');
  }
  if (includesDispatch) addRecipients(audience.dispatchMembers, 'dispatch');
  addRecipients(
    audience.driverMembers.filter((member) => driverIds.includes(member.driverId)),
    'driver',
  );
  return [...recipientByUserId.values()];
}

/** Lists the records of a recipient's own riders on a manifest. */
export function listRecipientRiders(manifest, recipient) {
  const riders = [...manifest.riders, ...manifest.stops.map((stop) => stop.rider)];
  return recipient.riderIds.map((riderId) => riders.find((rider) => rider?.id === riderId));
}

export function isLinkedRecipient(recipient) {
  return recipient.recipientType === 'linked';
}
