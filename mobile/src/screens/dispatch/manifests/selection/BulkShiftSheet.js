import {
  addMinutes,
  formatCount,
  formatDate,
  formatDuration,
  formatTimeRange,
  getLocalDate,
  MINUTE_MS,
  planShiftSchema,
} from '@ridebell/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import Banner from '../../../../components/feedback/Banner';
import FormTextField from '../../../../components/forms/FormTextField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import Column from '../../../../components/layout/Column';
import ItemList from '../../../../components/lists/ItemList';
import ManifestSummaryRow from '../../../../components/manifests/ManifestSummaryRow';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useBulkShift } from '../../../../hooks/useBulkChanges';
import { useNow } from '../../../../hooks/useClock';
import { useRequestForm } from '../../../../hooks/useRequestForm';
import { formatManifestTimes, SHIFT_SIGN_OPTIONS } from '../../../../utils/manifestText';

const STALE_VERSION_MESSAGE = 'These trips have changed. Close this and check their times.';

/** Formats a shift as '14:45–15:30 → 12:45–13:30', with the new date if it changes. */
function formatShift(manifest, minutes, organization) {
  const firstStopAt = addMinutes(manifest.firstStopAt, minutes);
  const newTimes = formatTimeRange(
    firstStopAt,
    addMinutes(manifest.lastStopAt, minutes),
    organization,
  );
  const newDate = getLocalDate(firstStopAt, organization.timeZone);
  const dateSuffix = newDate === manifest.date ? '' : ` on ${formatDate(newDate)}`;
  return `${formatManifestTimes(manifest, organization)} → ${newTimes}${dateSuffix}`;
}

export default function BulkShiftSheet({ initialManifests, skippedCount, onSuccess, onClose }) {
  const organization = useOrganization();
  const shift = useBulkShift();
  // The versions stay those that the sheet opened with, so that a retry can't shift twice.
  const [manifests] = useState(initialManifests);
  const [sign, setSign] = useState(-1);
  const tripsText = formatCount(manifests.length, 'trip');
  const direction = sign < 0 ? 'earlier' : 'later';

  async function shiftManifests({ minutes }) {
    const versions = Object.fromEntries(manifests.map(({ id, version }) => [id, version]));
    try {
      await shift.mutateAsync({
        manifestIds: Object.keys(versions),
        versions,
        minutes: sign * minutes,
      });
    } catch (error) {
      throw error.code === 'stale_version' ? new Error(STALE_VERSION_MESSAGE) : error;
    }
    onSuccess(`${tripsText} moved ${formatDuration(minutes)} ${direction}`);
  }

  const form = useRequestForm({
    schema: planShiftSchema,
    defaultValues: { minutes: '60' },
    onSubmit: shiftManifests,
  });
  const { data: values } = planShiftSchema.safeParse(useWatch({ control: form.control }));

  const now = useNow(MINUTE_MS);
  const pastManifests = values
    ? manifests.filter(({ firstStopAt }) => addMinutes(firstStopAt, sign * values.minutes) < now)
    : [];

  const header = (
    <Column>
      <FormTextField
        form={form}
        name="minutes"
        label="Minutes"
        keyboardType="number-pad"
        autoComplete="off"
        selectTextOnFocus
      />
      {pastManifests.length > 0 && (
        <Banner
          tone="accent"
          title={`${formatCount(pastManifests.length, 'trip')} would start in the past`}
        />
      )}
      {skippedCount > 0 && (
        <Banner
          tone="accent"
          title={`${formatCount(skippedCount, 'selected trip')} won't move`}
          message="Only a trip that has stops and hasn't started can be shifted."
        />
      )}
    </Column>
  );

  return (
    <ModalSheet
      title="Shift times"
      subtitle="Drivers, guardians and riders get the new times."
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label={`Move ${tripsText} ${direction}`} />}
      onClose={onClose}
    >
      <UnderlineTabs options={SHIFT_SIGN_OPTIONS} value={sign} onChange={setSign} />
      <ItemList
        items={manifests}
        header={header}
        renderRow={(manifest) => (
          <ManifestSummaryRow
            manifest={manifest}
            subtitle={values && formatShift(manifest, sign * values.minutes, organization)}
          />
        )}
      />
    </ModalSheet>
  );
}
