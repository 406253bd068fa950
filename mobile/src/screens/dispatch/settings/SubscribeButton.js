import { useMutation } from '@tanstack/react-query';
import PillButton from '../../../components/controls/PillButton';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { useRedeemReceipt } from '../../../hooks/useOrganizations';

/** Buys the subscription from the store, and sends the receipt to the server. */
export default function SubscribeButton() {
  const { storeBilling } = useServices().adapters;
  const { id: orgId, subscriptionState } = useOrganization();
  const redemption = useRedeemReceipt();
  const purchase = useMutation({
    mutationFn: () => storeBilling.purchaseSubscription(orgId),
    onSuccess: (receipt) => receipt && redemption.mutate(receipt),
  });

  // The store has already charged, so a retry sends the same receipt and buys nothing.
  if (redemption.error?.isRetryable) {
    return (
      <ErrorBanner
        error={redemption.error}
        onRetry={() => redemption.mutate(redemption.variables)}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={purchase.error ?? redemption.error} />
      <PillButton
        label={subscriptionState === 'trial' ? 'Subscribe' : 'Renew subscription'}
        size="small"
        isBusy={purchase.isPending || redemption.isPending}
        onPress={purchase.mutate}
      />
    </>
  );
}
