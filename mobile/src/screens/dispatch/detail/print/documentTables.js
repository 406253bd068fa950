import { formatPlace, formatTime } from '@ridebell/domain';
import { STOP_TYPE_STYLES } from '../../../../utils/statusStyles';
import { formatRiderNeeds } from '../../../../utils/stopText';
import { formatOtherDate } from '../detailText';
import { html } from './markup';

function buildStopRow(stop, manifest, organization) {
  const { place, rider, type, state, scheduledAt } = stop;
  const formatOptionalTime = (at) => at && formatTime(at, organization);
  const className = state === 'cancelled' ? 'cancelled' : '';
  const recordCells =
    state === 'cancelled'
      ? html`<td colspan="3"><b>Cancelled</b></td>`
      : html`<td>${formatOptionalTime(stop.arrivedAt)}</td>
          <td>${formatOptionalTime(type === 'pickup' ? stop.checkInAt : stop.checkOutAt)}</td>
          <td>${formatOptionalTime(stop.noShowAt)}</td>`;
  return html`<tr>
    <td>${stop.seq}</td>
    <td class="${className}">
      <b>${formatTime(scheduledAt, organization)}</b>
      <small>${formatOtherDate(scheduledAt, manifest, organization)}</small>
      <small>${STOP_TYPE_STYLES[type].label}</small>
    </td>
    <td class="${className}">
      <b>${rider?.name ?? 'Group'}</b>
      <small class="needs">${rider && formatRiderNeeds(stop)}</small>
    </td>
    <td class="${className}">
      ${formatPlace(place)}
      <small>${place.address !== formatPlace(place) && place.address}</small>
    </td>
    ${recordCells}
  </tr>`;
}

/** The stops in order. Times that are not recorded yet are blank cells for the driver to fill in. */
export function buildStopTable(manifest, organization) {
  return html`<table>
    <thead>
      <tr>
        <th class="index">#</th>
        <th class="time">Time</th>
        <th>Rider</th>
        <th>Place</th>
        <th class="time">Arrived</th>
        <th class="time">On / off</th>
        <th class="time">No-show</th>
      </tr>
    </thead>
    <tbody>
      ${manifest.stops.map((stop) => buildStopRow(stop, manifest, organization))}
    </tbody>
  </table>`;
}

function buildRiderRow(rider) {
  return html`<tr>
    <td><b>${rider.name}</b></td>
    <td>${formatRiderNeeds({ rider })}</td>
    <td></td>
    <td></td>
  </tr>`;
}

/** A group's rider list, for a roll call. */
export function buildRiderTable(riders) {
  return html`<h2>Rider list</h2>
    <table>
      <thead>
        <tr>
          <th>Rider</th>
          <th>Needs</th>
          <th class="time">On</th>
          <th class="time">Off</th>
        </tr>
      </thead>
      <tbody>
        ${riders.map(buildRiderRow)}
      </tbody>
    </table>`;
}
