import { formatCount, formatPlace, getPlaceKey } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../components/controls/PillButton';
import IconLine from '../../../components/display/IconLine';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import DateField from '../../../components/forms/DateField';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { useToast } from '../../../context/ToastProvider';
import { useToday } from '../../../hooks/useClock';
import { useDecideAddressChange } from '../../../hooks/useRecords';

function formatMove(formerPlace, place) {
  const [formerText, text] = [formerPlace, place].map(({ address, label }) => address || label);
  return formerText === text
    ? `The pin of ${formatPlace(place)} has moved`
    : `From ${formerText} to ${text}`;
}

/** Asks whether a rider's future stops at their `formerPlaces` move to the current ones. */
export default function AddressChangeCard({ rider }) {
  const showToast = useToast();
  const today = useToday(useOrganization().timeZone);
  const [fromDate, setFromDate] = useState(today);
  const decision = useDecideAddressChange(rider.id, ({ movedManifestCount }, { action }) =>
    showToast(
      action === 'move'
        ? `Stops moved on ${formatCount(movedManifestCount, 'manifest')}`
        : 'The stops stay where they are',
    ),
  );
  const pendingAction = decision.isPending ? decision.variables.action : null;

  return (
    <Card tone="accent">
      <ListRow
        leading={<IconTile icon="swap-horizontal" />}
        title="Move their future stops?"
        subtitle="They are still at the old place"
      />
      {rider.formerPlaces.map(({ field, place }) => (
        <IconLine
          key={[field, getPlaceKey(place), place.address].join()}
          icon="location"
          iconTone="accent"
          text={formatMove(place, rider[field])}
        />
      ))}
      <DateField label="Starting on" value={fromDate} minDate={today} onChange={setFromDate} />
      <ErrorBanner error={decision.error} />
      <Row gap="smallGap">
        <PillButton
          label="Keep stops"
          variant="secondary"
          size="small"
          fillsRow
          disabled={decision.isPending}
          isBusy={pendingAction === 'keep'}
          onPress={() => decision.mutate({ action: 'keep' })}
        />
        <PillButton
          label="Move stops"
          size="small"
          fillsRow
          disabled={decision.isPending}
          isBusy={pendingAction === 'move'}
          onPress={() => decision.mutate({ action: 'move', fromDate })}
        />
      </Row>
    </Card>
  );
}
