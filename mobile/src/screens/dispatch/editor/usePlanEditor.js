import { MINUTE_MS, updatePlan, validatePlan } from '@ridebell/domain';
import { useMemo, useState } from 'react';
import { listStopRows } from '../../../components/stops/stopRows';
import { useOrganization } from '../../../context/SessionProvider';
import { useAvailability } from '../../../hooks/useAvailability';
import { useNow } from '../../../hooks/useClock';
import { useCreationId } from '../../../hooks/useCreationId';

const INCOMPLETE_ERROR_CODES = ['stop_required', 'driver_required', 'vehicle_required'];

function getInitialSheet({ plan, originalManifest, outboundManifest }) {
  if (originalManifest) return { type: 'duplicateDate' };
  return outboundManifest && plan.stops.length > 0 ? { type: 'returnTime' } : null;
}

/** Holds the plan, its live checks and the open sheet. `source` is the data of `usePlanSource`. */
export function usePlanEditor(source) {
  const organization = useOrganization();
  const now = useNow(MINUTE_MS);
  const creationId = useCreationId();
  const [plan, setPlan] = useState(source.plan);
  const [sheet, setSheet] = useState(() => getInitialSheet(source));
  const [refusedPlan, setRefusedPlan] = useState(null);
  const availabilityQuery = useAvailability(plan, {
    excludedManifestId: source.manifest?.id ?? creationId,
    excludedScheduleId: source.schedule?.id ?? creationId,
  });
  const availability = availabilityQuery.data;
  const validation = useMemo(
    () => validatePlan(plan, { availability, organization, now }),
    [availability, now, organization, plan],
  );
  const stopRows = useMemo(() => listStopRows(validation), [validation]);
  const openSheet = (type, props) => setSheet({ type, props });

  function openRowSheet({ stops }) {
    if (stops.length === 1) openSheet('stop', { stopId: stops[0].id });
    else openSheet('sharedStop', { stopIds: stops.map((stop) => stop.id) });
  }

  return {
    source,
    creationId,
    organization,
    plan,
    availabilityQuery,
    validation,
    stopRows,
    // What is merely not entered yet counts as an error only after Save has been pressed.
    visibleErrors: validation.errors.filter(
      (error) => refusedPlan || !INCOMPLETE_ERROR_CODES.includes(error.code),
    ),
    isRefused: refusedPlan === plan,
    markRefused: () => setRefusedPlan(plan),
    changePlan: (changes) =>
      setPlan((currentPlan) => updatePlan(currentPlan, changes, organization.timeZone)),
    sheet,
    openSheet,
    openRowSheet,
    closeSheet: () => setSheet(null),
  };
}
