import NoticeStrip from '../../../components/feedback/NoticeStrip';
import { useSharingState } from '../../../hooks/useLocationSharing';

export default function SharingStrip() {
  if (useSharingState().status !== 'sharing') return null;
  return (
    <NoticeStrip icon="navigate" tone="success" text="Sharing your location until the trip ends" />
  );
}
