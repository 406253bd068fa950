export function createTripEventsApi(http) {
  return {
    listEvents: (manifestId, params) => http.get(`/manifests/${manifestId}/events`, { params }),
    sendEvents: (manifestId, events) => http.post(`/manifests/${manifestId}/events`, { events }),
    sendPositions: (manifestId, positions) =>
      http.post(`/manifests/${manifestId}/positions`, { positions }),
  };
}
