import { canAcceptLinks } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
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
  const canPurchase =
    isAdmin && storeBilling !== null && organization.subscriptionState !== 'active';

  return (
    <Card tone={canAcceptLinks(organization) ? undefined : tone}>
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
    </Card>
  );
}
