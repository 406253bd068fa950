import { formatCount, formatTime, groupBy } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import { useOrganization } from '../../../context/SessionProvider';
import { formatEventLabel, formatEventRiders } from '../../../utils/stopText';
import { joinDetails } from '../../../utils/text';

export default function RejectedEventsCard({ manifest, manifestName, events, onDismiss }) {
  const organization = useOrganization();
  const eventsByMessage = groupBy(events, (event) => event.message);
  return (
    <Card tone="danger">
      <ListRow
        leading={<IconTile icon="alert-circle" tone="danger" />}
        title={`${formatCount(events.length, "step wasn't", "steps weren't")} accepted`}
        subtitle={`${manifestName} · Tell dispatch what happened.`}
      />
      {[...eventsByMessage].map(([message, messageEvents]) => (
        <Column key={message} gap="none">
          <AppText variant="label">{message}</AppText>
          {messageEvents.map((event) => (
            <AppText key={event.id} variant="caption" tone="neutral">
              {joinDetails([
                formatTime(event.at, organization),
                formatEventLabel(event),
                formatEventRiders(manifest, [event]),
              ])}
            </AppText>
          ))}
        </Column>
      ))}
      <PillButton label="Got it" variant="secondary" size="small" onPress={onDismiss} />
    </Card>
  );
}
