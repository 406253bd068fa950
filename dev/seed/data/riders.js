/** Builds riders from `[name, defaultPickup, fields?]` rows. `destination` is also their client. */
export function listRiders(destination, rows) {
  return rows.map(([name, defaultPickup, fields]) => ({
    name,
    clientName: destination.label,
    defaultPickup,
    defaultDropoff: destination,
    ...fields,
  }));
}
