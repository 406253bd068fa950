import { getRiderAlertSettings, RIDER_MUTABLE_KINDS } from '@ridebell/domain';
import { useState } from 'react';
import SwitchRow from '../../../components/controls/SwitchRow';
import IconLine from '../../../components/display/IconLine';
import IconTile from '../../../components/display/IconTile';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Section from '../../../components/layout/Section';
import RiderChips from '../../../components/riders/RiderChips';
import { formatPossessive, isOwnRider } from '../../../utils/riderText';
import KindSwitches from './KindSwitches';

/** The kinds that notify the user, for one of `riders` at a time. */
export default function RiderAlertSettings({ riders, settings, onChange }) {
  const [selectedId, setSelectedId] = useState(null);
  const rider = riders.find(({ id }) => id === selectedId) ?? riders[0];
  const riderSettings = getRiderAlertSettings(settings, rider.id);

  function updateRider(fields) {
    onChange({ riders: { [rider.id]: { ...riderSettings, ...fields } } });
  }

  return (
    <Section title={`${formatPossessive(rider)} notifications`}>
      {riders.length > 1 && (
        <RiderChips riders={riders} selectedId={rider.id} onSelect={setSelectedId} />
      )}
      <Card>
        <Column gap="tinyGap">
          <KindSwitches
            kinds={RIDER_MUTABLE_KINDS}
            mutedKinds={riderSettings.mutedKinds}
            onChange={(mutedKinds) => updateRider({ mutedKinds })}
          />
          {!isOwnRider(rider) && (
            <SwitchRow
              leading={<IconTile icon="business" tone="info" size={32} />}
              title="Near the usual drop-off"
              subtitle="Also when the vehicle nears or reaches the school or clinic"
              value={riderSettings.pushesAtDefaultDropoff}
              onChange={(pushesAtDefaultDropoff) => updateRider({ pushesAtDefaultDropoff })}
            />
          )}
        </Column>
      </Card>
      <IconLine
        icon="lock-closed-outline"
        text="No-shows, cancellations, corrections, trip changes and messages always notify you."
      />
    </Section>
  );
}
