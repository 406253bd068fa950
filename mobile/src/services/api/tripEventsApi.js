export function createTripEventsApi(http) {
  return {
    listEvents: (manifestId, params) => http.get(`/manifests/${manifestId}/events`, { params }),
    sendEvents: (manifestId, events, config) =>
      http.post(`/manifests/${manifestId}/events`, { events }, config),
    sendPositions: (manifestId, positions, config) =>
      http.post(`/manifests/${manifestId}/positions`, { positions }, config),
  };
}
