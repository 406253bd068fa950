import { listConfirmationReasons, resolveReportedEvents } from '@ridebell/domain';
import Banner from '../../../../components/feedback/Banner';
import { useOrganization } from '../../../../context/SessionProvider';
import { getCurrentInstant } from '../../../../hooks/useClock';

const CAUTIONS = {
  early_start: {
    title: 'The first stop is over an hour later',
    message: "A manifest can't be edited once it has started.",
  },
  early_no_show: {
    title: 'This is before the pickup time',
    message: 'The rider may still be on the way.',
  },
  completion: {
    title: 'This completes the trip',
    message: 'Ask the driver to check that nobody is left in the vehicle.',
  },
};

/** Shows dispatch what a driver would have to confirm before the same `action`. */
export default function EventCautions({ manifest, action, values }) {
  const context = { organization: useOrganization(), now: getCurrentInstant() };
  const { events, nextManifest } = resolveReportedEvents(manifest, action.events, values, context);
  if (!events) return null;
  return listConfirmationReasons(manifest, events, nextManifest).map((reason) => (
    <Banner key={reason} tone="accent" {...CAUTIONS[reason]} />
  ));
}
