import { formatDate, getLocalDate, MINUTE_MS } from '@ridebell/domain';
import IconTile from '../../../../components/display/IconTile';
import ListRow from '../../../../components/display/ListRow';
import Card from '../../../../components/layout/Card';
import { useOrganization } from '../../../../context/SessionProvider';
import { useNow } from '../../../../hooks/useClock';
import { ROLE_STYLES } from '../../../../utils/roleStyles';
import { joinDetails } from '../../../../utils/text';

export default function InvitationCard({ invitation: { email, role, expiresAt }, onPress }) {
  const { timeZone } = useOrganization();
  const isExpired = expiresAt <= useNow(MINUTE_MS);
  const subtitle = joinDetails([
    ROLE_STYLES[role].label,
    isExpired ? 'Expired' : `Valid until ${formatDate(getLocalDate(expiresAt, timeZone))}`,
  ]);
  return (
    <Card accessibilityLabel={`${email}, ${subtitle}`} onPress={onPress}>
      <ListRow
        leading={<IconTile icon="mail" tone={isExpired ? 'danger' : 'neutral'} size={44} />}
        title={email}
        subtitle={subtitle}
      />
    </Card>
  );
}
