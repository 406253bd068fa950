import { formatDate, formatLongDate, formatManifestName, formatTime } from '@ridebell/domain';
import { joinDetails } from '../../../../utils/text';

function formatStart({ date, firstStopAt }, organization) {
  return joinDetails([formatDate(date), firstStopAt && formatTime(firstStopAt, organization)]);
}

function findDraftReason({ stopCount, driver, vehicle }) {
  if (stopCount === 0) return 'No stops yet';
  if (!driver) return vehicle ? 'No driver assigned' : 'No driver or vehicle assigned';
  return vehicle ? null : 'No vehicle assigned';
}

function describeDraft({ manifest }, organization) {
  return {
    icon: 'warning',
    title: `${formatManifestName(manifest, organization)} is a draft`,
    subtitle: joinDetails([findDraftReason(manifest), formatStart(manifest, organization)]),
    routeName: 'ManifestEditor',
    params: { manifestId: manifest.id },
  };
}

function describeOverCapacity({ manifest }, organization) {
  const { label, capacity, wheelchairSlots } = manifest.vehicle;
  const reason =
    manifest.peakPassengerCount > capacity
      ? `Exceeds capacity ${capacity}`
      : `Exceeds wheelchair slots ${wheelchairSlots}`;
  return {
    icon: 'alert-circle',
    tone: 'danger',
    title: `${formatManifestName(manifest, organization)} no longer fits ${label}`,
    subtitle: joinDetails([reason, formatStart(manifest, organization)]),
    // The editor closes at Start. After that, the vehicle is reassigned in the detail.
    routeName: manifest.status === 'scheduled' ? 'ManifestEditor' : 'ManifestDetail',
    params: { manifestId: manifest.id },
  };
}

function describeAddressChange({ rider }) {
  return {
    icon: 'home',
    title: `${rider.name} has a new address`,
    subtitle: 'Future trips still use the old one',
    routeName: 'RiderDetail',
    params: { riderId: rider.id },
  };
}

function describeScheduleEnd({ schedule }) {
  return {
    icon: 'repeat',
    title: `${schedule.name ?? 'A schedule'} ends soon`,
    subtitle: `Last day ${formatLongDate(schedule.endDate)}`,
    routeName: 'ScheduleDetail',
    params: { scheduleId: schedule.id },
  };
}

const DESCRIBERS_BY_KIND = {
  draft: describeDraft,
  over_capacity: describeOverCapacity,
  address_changed: describeAddressChange,
  schedule_ending: describeScheduleEnd,
};

/** Returns an item's `{ icon, tone, title, subtitle }`, and the `routeName` and `params` that resolve it. */
export function describeAttentionItem(item, organization) {
  return DESCRIBERS_BY_KIND[item.kind](item, organization);
}
