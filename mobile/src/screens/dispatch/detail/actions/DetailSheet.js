import GroupRidersSheet from '../../../../components/manifests/GroupRidersSheet';
import AnnouncementSheet from './AnnouncementSheet';
import CancellationSheet from './CancellationSheet';
import EditScopeSheet from './EditScopeSheet';
import GroupStatusSheet from './GroupStatusSheet';
import MenuSheet from './MenuSheet';
import ReassignSheet from './ReassignSheet';
import ReportedEventSheet from './ReportedEventSheet';
import StopActionSheet from './StopActionSheet';

const SHEETS = {
  announcement: AnnouncementSheet,
  cancellation: CancellationSheet,
  editScope: EditScopeSheet,
  groupRiders: GroupRidersSheet,
  groupStatus: GroupStatusSheet,
  menu: MenuSheet,
  reassign: ReassignSheet,
  reportedEvent: ReportedEventSheet,
  stop: StopActionSheet,
};

export default function DetailSheet({ name, ...sheetProps }) {
  const Sheet = SHEETS[name];
  return <Sheet {...sheetProps} />;
}
