import { APPROACH_THRESHOLD_OPTIONS, formatDuration } from '@ridebell/domain';
import FilterChip from '../../../components/controls/FilterChip';
import ListRow from '../../../components/display/ListRow';
import QueryContent from '../../../components/feedback/QueryContent';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useLinkedRiders } from '../../../hooks/useRiderTrips';
import RiderAlertSettings from './RiderAlertSettings';

/** The settings of a guardian or rider. */
export default function LinkedAlertSettings({ settings, onChange }) {
  const query = useLinkedRiders();
  return (
    <>
      <Card>
        <Column gap="tinyGap">
          <ListRow
            title="Time to get ready"
            subtitle="“Vehicle is near” comes this long before it arrives"
          />
          <Row gap="smallGap" wraps>
            {APPROACH_THRESHOLD_OPTIONS.map((minutes) => (
              <FilterChip
                key={minutes}
                label={formatDuration(minutes)}
                isSelected={minutes === settings.approachThresholdMinutes}
                onPress={() => onChange({ approachThresholdMinutes: minutes })}
              />
            ))}
          </Row>
        </Column>
      </Card>
      <QueryContent query={query}>
        {({ items: riders }) =>
          riders.length > 0 && (
            <RiderAlertSettings riders={riders} settings={settings} onChange={onChange} />
          )
        }
      </QueryContent>
    </>
  );
}
