import { indexById } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import CheckRow from '../../../components/controls/CheckRow';
import PillButton from '../../../components/controls/PillButton';
import TextButton from '../../../components/controls/TextButton';
import AppText from '../../../components/display/AppText';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { colors, radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { formatRiderIdentity } from './linkTexts';
import Requester from './Requester';

/** A pending request with its suggested riders, and any others among `chosenRiders`. */
export default function LinkRequestCard({
  request,
  chosenRiders,
  onRiderChange,
  onFindRider,
  onDecline,
  onApprove,
}) {
  const { role, riderName, suggestedRiders } = request;
  const chosenRiderById = indexById(chosenRiders);
  const riders = [...indexById([...suggestedRiders, ...chosenRiders]).values()];

  return (
    <Card>
      <Requester request={request} />
      <AppText>{`${role === 'rider' ? 'Says they are' : 'Asks to follow'} “${riderName}”`}</AppText>
      <Column gap="tinyGap" style={styles.riders}>
        {riders.map((rider) => (
          <CheckRow
            key={rider.id}
            title={rider.name}
            subtitle={joinDetails([rider.isExactMatch && 'Same name', formatRiderIdentity(rider)])}
            isChecked={chosenRiderById.has(rider.id)}
            onPress={() => onRiderChange(rider, !chosenRiderById.has(rider.id))}
            style={styles.rider}
          />
        ))}
        <TextButton
          label={riders.length > 0 ? 'Find another rider' : 'Find the rider'}
          icon="search"
          onPress={onFindRider}
          style={styles.findButton}
        />
      </Column>
      <Row gap="smallGap">
        <PillButton label="Decline" variant="secondary" size="small" fillsRow onPress={onDecline} />
        <PillButton
          label="Approve"
          size="small"
          fillsRow
          disabled={chosenRiders.length === 0}
          onPress={onApprove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  riders: {
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  rider: { marginTop: spacing.smallGap },
  findButton: { justifyContent: 'flex-start' },
});
