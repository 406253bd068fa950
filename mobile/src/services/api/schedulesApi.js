export function createSchedulesApi(http) {
  return {
    listSchedules: (orgId, params) => http.get(`/organizations/${orgId}/schedules`, { params }),
    getSchedule: (scheduleId) => http.get(`/schedules/${scheduleId}`),
    createSchedule: (orgId, input, params) =>
      http.post(`/organizations/${orgId}/schedules`, input, { params }),
    updateSchedule: (scheduleId, input, params) =>
      http.put(`/schedules/${scheduleId}`, input, { params }),
    setEndDate: (scheduleId, input, params) =>
      http.put(`/schedules/${scheduleId}/end-date`, input, { params }),
    deleteSchedule: (scheduleId) => http.delete(`/schedules/${scheduleId}`),
    listScheduleManifests: (scheduleId, params) =>
      http.get(`/schedules/${scheduleId}/manifests`, { params }),
    listClosures: (orgId) => http.get(`/organizations/${orgId}/closures`),
    createClosure: (orgId, input, params) =>
      http.post(`/organizations/${orgId}/closures`, input, { params }),
    deleteClosure: (orgId, closureId, params) =>
      http.delete(`/organizations/${orgId}/closures/${closureId}`, { params }),
  };
}
