export function createRiderTripsApi(http) {
  return {
    listLinkedRiders: () => http.get('/me/riders'),
    listTrips: (riderId, params) => http.get(`/riders/${riderId}/trips`, { params }),
    listAbsences: (riderId) => http.get(`/riders/${riderId}/absences`),
    createAbsence: (riderId, input) => http.post(`/riders/${riderId}/absences`, input),
    deleteAbsence: (absenceId) => http.delete(`/absences/${absenceId}`),
  };
}
