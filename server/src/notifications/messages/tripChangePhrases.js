import {
  formatCount,
  formatDate,
  formatManifestName,
  formatPlace,
  formatTime,
  getLocalDate,
  getMinutesBetween,
  groupBy,
  isFinishedStop,
  isSamePlace,
  matchStops,
  STOP_TYPE_NOUNS,
} from '@ridebell/domain';

// A phrase is `{ text, date, isMinor }`, where `text` is a sentence without its date and full stop.
// An itinerary is `{ manifest, stops }`: one rider's or driver's part of a manifest.

const MIN_PUSHED_TIME_CHANGE_MINUTES = 5;

function isPlannedManifest(manifest) {
  return Boolean(manifest?.isPublished) && manifest.status !== 'cancelled';
}

/** Returns a Map from rider id to `{ rider, manifest, stops }`, without the rides that have ended. */
export function getRiderItineraries(manifest) {
  if (!isPlannedManifest(manifest)) return new Map();
  const plannedStops = manifest.stops.filter((stop) => !isFinishedStop(stop));
  const itineraries =
    manifest.kind === 'group'
      ? manifest.riders.map((rider) => ({ rider, manifest, stops: manifest.stops }))
      : [...groupBy(plannedStops, (stop) => stop.riderId).values()].map((stops) => ({
          rider: stops[0].rider,
          manifest,
          stops,
        }));
  return new Map(itineraries.map((itinerary) => [itinerary.rider.id, itinerary]));
}

// A stop after midnight falls on a later date than its manifest.
function addStopDate(phrases, stop, { timeZone }) {
  return phrases.map((phrase) => ({ ...phrase, date: getLocalDate(stop.scheduledAt, timeZone) }));
}

function describeTimeChange(subject, previousInstant, instant, organization) {
  if (previousInstant === instant) return [];
  const [previousDate, date] = [previousInstant, instant].map((value) =>
    getLocalDate(value, organization.timeZone),
  );
  const previousTime = formatTime(previousInstant, organization);
  const origin =
    previousDate === date ? previousTime : `${previousTime} on ${formatDate(previousDate)}`;
  return [
    {
      text: `${subject} moved from ${origin} to ${formatTime(instant, organization)}`,
      isMinor:
        Math.abs(getMinutesBetween(previousInstant, instant)) < MIN_PUSHED_TIME_CHANGE_MINUTES,
    },
  ];
}

function describePlaceChange(subject, previousPlace, place) {
  if (formatPlace(previousPlace) !== formatPlace(place) && !isSamePlace(previousPlace, place)) {
    return [
      { text: `${subject} moved from ${formatPlace(previousPlace)} to ${formatPlace(place)}` },
    ];
  }
  if (previousPlace.address !== place.address && previousPlace.address && place.address) {
    return [{ text: `${subject} moved from ${previousPlace.address} to ${place.address}` }];
  }
  if (isSamePlace(previousPlace, place)) return [];
  return [{ text: `${subject} at ${formatPlace(place)} has a new point on the map` }];
}

function describeVehicleChange(subject, previousManifest, manifest) {
  if (previousManifest.vehicleId === manifest.vehicleId) return [];
  return [
    {
      text: `${subject} uses ${manifest.vehicle.label} instead of ${previousManifest.vehicle.label}`,
    },
  ];
}

function describeDriverChange(riderName, previousManifest, manifest) {
  if (previousManifest.driverId === manifest.driverId) return [];
  return [
    {
      text: `${riderName}'s driver is ${manifest.driver.name} instead of ${previousManifest.driver.name}`,
    },
  ];
}

/** Describes how one stop changed. An added or removed stop has one of the two undefined. */
function describeStopChange(riderName, { previousStop, stop }, organization) {
  const { type, scheduledAt, place } = stop ?? previousStop;
  const noun = STOP_TYPE_NOUNS[type];
  if (previousStop && stop) {
    const subject = `${riderName}'s ${noun}`;
    return [
      ...describeTimeChange(subject, previousStop.scheduledAt, scheduledAt, organization),
      ...describePlaceChange(subject, previousStop.place, place),
    ];
  }
  const time = formatTime(scheduledAt, organization);
  const text = stop
    ? `${riderName} has a new ${noun} at ${time} at ${formatPlace(place)}`
    : `${riderName} no longer has a ${noun} at ${time}`;
  return [{ text }];
}

function describeStopChanges(riderName, previousStops, stops, organization) {
  const matches = matchStops(previousStops, stops);
  const removedStops = previousStops.filter((stop) => !matches.includes(stop));
  return [
    ...stops.map((stop, index) => ({ previousStop: matches[index], stop })),
    ...removedStops.map((previousStop) => ({ previousStop })),
  ].flatMap((pair) => {
    const phrases = describeStopChange(riderName, pair, organization);
    return addStopDate(phrases, pair.stop ?? pair.previousStop, organization);
  });
}

function describeTripChange(previous, current, organization) {
  const { rider, manifest, stops } = current ?? previous;
  if (previous && current) {
    return [
      ...describeVehicleChange(`${rider.name}'s trip`, previous.manifest, manifest),
      ...describeDriverChange(rider.name, previous.manifest, manifest),
    ];
  }
  const pickup = `pickup at ${formatTime(stops[0].scheduledAt, organization)}`;
  if (!current) return [{ text: `${rider.name} no longer has a ${pickup}`, isRemoval: true }];
  const text = `${rider.name}'s ${pickup} from ${formatPlace(stops[0].place)} is booked with ${manifest.vehicle.label}`;
  return [{ text, isBooking: true }];
}

/** Describes how a rider's itinerary changed. One of the two itineraries may be undefined. */
export function describeRiderChange(previous, current, organization) {
  const { rider, stops } = current ?? previous;
  const tripPhrases = describeTripChange(previous, current, organization);
  const stopPhrases =
    previous && current ? describeStopChanges(rider.name, previous.stops, stops, organization) : [];
  return [...addStopDate(tripPhrases, stops[0], organization), ...stopPhrases];
}

function describeStopCountChange(manifestName, previousManifest, manifest, organization) {
  const phrases = describeStopChanges('', previousManifest.stops, manifest.stops, organization);
  if (phrases.length === 0) return [];
  return [
    {
      text: `${manifestName} has ${formatCount(phrases.length, 'stop change')}`,
      isMinor: phrases.every((phrase) => phrase.isMinor),
    },
  ];
}

/** Describes to one driver how a manifest changed from `before`, which may be null, to `after`. */
export function describeAssignmentChange(driverId, { before, after }, organization) {
  const [wasAssigned, isAssigned] = [before, after].map(
    (manifest) => isPlannedManifest(manifest) && manifest.driverId === driverId,
  );
  if (!wasAssigned && !isAssigned) return [];
  const manifest = isAssigned ? after : before;
  const manifestName = formatManifestName(manifest, organization);
  const trip = `${manifest.name ?? 'a trip'} at ${formatTime(manifest.firstStopAt, organization)}`;
  if (!wasAssigned) {
    return [{ text: `You drive ${trip} in ${after.vehicle.label}`, isBooking: true }];
  }
  if (!isAssigned) {
    const text = isPlannedManifest(after)
      ? `${after.driver.name} drives ${trip} instead of you`
      : `You no longer drive ${trip}`;
    return [{ text, isRemoval: true }];
  }
  return [
    ...describeVehicleChange(manifestName, before, after),
    ...describeTimeChange(
      after.name ?? 'Your trip',
      before.firstStopAt,
      after.firstStopAt,
      organization,
    ),
    ...describeStopCountChange(manifestName, before, after, organization),
  ];
}
