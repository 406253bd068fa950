/** Joins the truthy `details` as in 'Bus 4 · Sam Ortiz'. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
