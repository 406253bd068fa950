export function serializeNotification(notification) {
  const {
    id,
    kind,
    title,
    body,
    recipientType,
    orgId,
    manifestId,
    eventId,
    riderIds,
    createdAt,
    readAt,
  } = notification;
  return {
    id,
    kind,
    title,
    body,
    recipientType,
    orgId,
    manifestId,
    eventId,
    riderIds,
    createdAt,
    readAt,
  };
}
