import NoticeStrip from '../../../components/feedback/NoticeStrip';
import { useHasSendFailed, usePendingEventCount } from '../../../hooks/useEventQueue';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Counts the pending events while the phone has no network, or has one that doesn't reach the server. */
export default function QueueStrip() {
  const isOnline = useIsOnline();
  const hasSendFailed = useHasSendFailed();
  const pendingEventCount = usePendingEventCount();
  if (isOnline && !(hasSendFailed && pendingEventCount > 0)) return null;
  return (
    <NoticeStrip
      icon="cloud-offline"
      text={`Offline — ${pendingEventCount || 'nothing'} pending`}
    />
  );
}
