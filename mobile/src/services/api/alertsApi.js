export function createAlertsApi(http) {
  return {
    listAlerts: (params) => http.get('/me/notifications', { params }),
    markAlertRead: (alertId) => http.post(`/me/notifications/${alertId}/read`),
    markAllAlertsRead: () => http.post('/me/notifications/read'),
    sendTestAlert: () => http.post('/me/notifications/test'),
    getAlertSettings: () => http.get('/me/alert-settings'),
    updateAlertSettings: (update) => http.patch('/me/alert-settings', update),
    registerPushToken: (input) => http.put('/me/push-token', input),
    sendAnnouncement: (manifestId, input) =>
      http.post(`/manifests/${manifestId}/announcements`, input),
    listDeliveries: (manifestId, params) =>
      http.get(`/manifests/${manifestId}/deliveries`, { params }),
  };
}
