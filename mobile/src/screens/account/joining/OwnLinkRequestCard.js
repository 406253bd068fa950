import PillButton from '../../../components/controls/PillButton';
import Avatar from '../../../components/display/Avatar';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import { useWithdrawLinkRequest } from '../../../hooks/useAccount';
import { useRunAction } from '../../../hooks/useRunAction';

const STATUS_STYLES = {
  pending: { label: 'Pending', tone: 'accent' },
  declined: { label: 'Declined', tone: 'danger' },
};

export default function OwnLinkRequestCard({ request, onWithdraw }) {
  const { id, riderName, organizationName, status } = request;
  const withdrawal = useWithdrawLinkRequest();
  const runAction = useRunAction();
  const isPending = status === 'pending';
  const confirmation = isPending && {
    title: 'Withdraw this request?',
    message: `${organizationName} will no longer see your request for ${riderName}.`,
    confirmLabel: 'Withdraw request',
    cancelLabel: 'Keep waiting',
    isDestructive: true,
  };

  function withdrawRequest() {
    onWithdraw?.(id);
    return withdrawal.mutateAsync(id);
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar name={riderName} tone={isPending ? 'accent' : 'neutral'} />}
        title={riderName}
        subtitle={organizationName}
        trailing={<StatusChip {...STATUS_STYLES[status]} />}
      />
      <PillButton
        label={isPending ? 'Withdraw' : 'Dismiss'}
        variant="secondary"
        size="small"
        isBusy={withdrawal.isPending}
        onPress={() => runAction(withdrawRequest, { confirmation })}
      />
    </Card>
  );
}
