import { useNavigation } from '@react-navigation/native';
import PillButton from '../../../components/controls/PillButton';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import ProgressBar from '../../../components/display/ProgressBar';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import { useOrganization } from '../../../context/SessionProvider';

const STEPS = [
  { type: 'vehicle', icon: 'bus', title: 'Add a vehicle', hint: 'Its name and how many it holds' },
  { type: 'driver', icon: 'person', title: 'Add a driver', hint: 'Then invite them to the app' },
  { type: 'rider', icon: 'people', title: 'Add your riders', hint: 'Optional for group charters' },
  {
    type: 'manifest',
    icon: 'calendar',
    title: 'Build a manifest',
    hint: 'One trip or a whole school year',
  },
];

/** `progress` is the result of `useSetupProgress`. */
export default function FirstStepsCard({ progress, onNewManifest }) {
  const navigation = useNavigation();
  const { name, subscriptionState } = useOrganization();
  const doneCount = STEPS.filter(({ type }) => progress[type]).length;

  function openStep(type) {
    if (type === 'manifest') onNewManifest();
    else navigation.navigate('RecordEditor', { recordType: type });
  }

  return (
    <Card>
      <ListRow
        title={`Set up ${name}`}
        subtitle={`${doneCount} of ${STEPS.length} steps done`}
        trailing={subscriptionState === 'trial' && <StatusChip label="Trial" tone="info" />}
      />
      <ProgressBar fraction={doneCount / STEPS.length} />
      {STEPS.map(({ type, icon, title, hint }) => (
        <ListRow
          key={type}
          leading={
            progress[type] ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon={icon} />
          }
          title={title}
          titleTone={progress[type] ? 'neutral' : undefined}
          subtitle={progress[type] ? 'Done' : hint}
          onPress={() => openStep(type)}
        />
      ))}
      {!progress.rider && (
        <PillButton
          label="Import riders from a file"
          icon="document-text-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('RiderImport')}
        />
      )}
    </Card>
  );
}
