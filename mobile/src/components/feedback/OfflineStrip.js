import { useIsOnline } from '../../hooks/useIsOnline';
import NoticeStrip from './NoticeStrip';

export default function OfflineStrip() {
  return useIsOnline() ? null : <NoticeStrip icon="cloud-offline" text="You're offline" />;
}
