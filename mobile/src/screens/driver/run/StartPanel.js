import { formatRelativeDate, formatTimeRange } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import AppText from '../../../components/display/AppText';
import Banner from '../../../components/feedback/Banner';
import Column from '../../../components/layout/Column';
import { useOrganization } from '../../../context/SessionProvider';
import { useNow, useToday } from '../../../hooks/useClock';
import { applyDriverEvents } from '../../../services/driver/runs';
import { joinDetails } from '../../../utils/text';
import ManifestFacts from '../ManifestFacts';
import PanelTitle from './PanelTitle';

const UPDATE_INTERVAL_MS = 30_000;

export default function StartPanel({ manifest, isLocked, onRecord }) {
  const organization = useOrganization();
  const today = useToday(organization.timeZone);
  const at = useNow(UPDATE_INTERVAL_MS);
  const { date, vehicle, firstStopAt, lastStopAt } = manifest;
  const { rejection } = applyDriverEvents(manifest, [{ kind: 'start_manifest', at }]);
  return (
    <>
      <Column gap="tinyGap">
        <AppText variant="overline" tone="neutral">
          {joinDetails([formatRelativeDate(date, today), vehicle.label])}
        </AppText>
        <PanelTitle text={formatTimeRange(firstStopAt, lastStopAt, organization)} />
        <ManifestFacts manifest={manifest} />
      </Column>
      {rejection ? (
        <Banner tone="info" icon="time" title={rejection.message} />
      ) : (
        <PillButton
          label="Start"
          icon="play"
          size="large"
          disabled={isLocked}
          onPress={() => onRecord([{ kind: 'start_manifest' }])}
        />
      )}
    </>
  );
}
