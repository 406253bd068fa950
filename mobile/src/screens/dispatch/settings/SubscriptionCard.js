import { canAcceptLinks } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import IconLine from '../../../components/display/IconLine';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import SubscribeButton from './SubscribeButton';
import { SUBSCRIPTION_STYLES } from './subscriptionStyles';

export default function SubscriptionCard() {
  const { storeBilling } = useServices().adapters;
  const organization = useOrganization();
  const isAdmin = useIsAdmin();
  const { label, tone, meaning } = SUBSCRIPTION_STYLES[organization.subscriptionState];
  const needsRenewal = !canAcceptLinks(organization);
  const canPurchase =
    isAdmin && storeBilling !== null && organization.subscriptionState !== 'active';

  return (
    <Card tone={needsRenewal ? tone : undefined}>
      <Column gap="tinyGap">
        <Row isSpread>
          <AppText variant="subtitle">Subscription</AppText>
          <StatusChip label={label} tone={tone} />
        </Row>
        <AppText variant="caption" tone="neutral">
          {meaning}
        </AppText>
      </Column>
      {canPurchase && <SubscribeButton />}
      {needsRenewal && !canPurchase && (
        <IconLine
          icon="information-circle-outline"
          text={
            isAdmin
              ? 'To renew, contact whoever bills you for Ridebell.'
              : 'Ask an admin to renew it.'
          }
        />
      )}
    </Card>
  );
}
