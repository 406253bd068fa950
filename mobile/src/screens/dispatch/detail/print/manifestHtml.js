import { formatDateWithYear, formatManifestName, formatTime, getLocalDate } from '@ridebell/domain';
import { joinDetails } from '../../../../utils/text';
import { formatTimeZoneCity } from '../../../../utils/timeZones';
import { formatRiderCount } from '../detailText';
import { DOCUMENT_STYLE } from './documentStyle';
import { buildRiderTable, buildStopTable } from './documentTables';
import { html } from './markup';

function formatNotice({ status, cancellationNote }) {
  if (status === 'draft') return 'Draft: this trip is not scheduled yet';
  return status === 'cancelled' && joinDetails(['This trip is cancelled', cancellationNote]);
}

function buildFacts(manifest, organization) {
  const facts = [
    ['Date', formatDateWithYear(manifest.date)],
    ['Driver', manifest.driver?.name ?? 'Not assigned'],
    ['Vehicle', manifest.vehicle?.label ?? 'Not assigned'],
    ['Booked', formatRiderCount(manifest)],
    ['Dispatch', organization.phone],
  ];
  return facts.map(
    ([label, value]) =>
      value &&
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
}

/** Builds the page that a driver can work from on paper, as of `now`. */
export function buildManifestHtml(manifest, organization, now) {
  const { timeZone } = organization;
  const name = formatManifestName(manifest, organization);
  const notice = formatNotice(manifest);
  const printDate = formatDateWithYear(getLocalDate(now, timeZone));
  const footnote = joinDetails([
    `Printed ${printDate}, ${formatTime(now, organization)}`,
    `Times are in ${formatTimeZoneCity(timeZone)} time`,
    "Holds riders' personal details: return it to dispatch",
  ]);
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body>
        <p>${organization.name}</p>
        <h1>${name}</h1>
        ${notice && html`<p class="notice">${notice}</p>`}
        <dl>${buildFacts(manifest, organization)}</dl>
        ${buildStopTable(manifest, organization)}
        ${manifest.riders.length > 0 && buildRiderTable(manifest.riders)}
        <footer>
          <p>☐ I checked every seat, and nobody is left in the vehicle.</p>
          <p>Driver's signature ______________________________ Time __________</p>
          <small>${footnote}</small>
        </footer>
      </body>
    </html>`;
  return markup;
}
