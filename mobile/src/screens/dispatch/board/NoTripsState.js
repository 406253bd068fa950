import { useNavigation } from '@react-navigation/native';
import IconLine from '../../../components/display/IconLine';
import EmptyState from '../../../components/feedback/EmptyState';
import LoadingBlocks from '../../../components/feedback/LoadingBlocks';
import Column from '../../../components/layout/Column';
import { useSetupProgress } from '../../../hooks/useSetupProgress';
import FirstStepsCard from './FirstStepsCard';

const NO_TRIPS_TEXT = 'No trips scheduled today';

/** An organization that has no manifest on any date also gets its first steps. */
export default function NoTripsState({ today }) {
  const navigation = useNavigation();
  const { data: progress, isPending } = useSetupProgress();
  const openEditor = () => navigation.navigate('ManifestEditor', { date: today });

  if (isPending) return <LoadingBlocks />;
  if (progress && !progress.manifest) {
    return (
      <Column gap="card">
        <IconLine icon="calendar-clear-outline" text={NO_TRIPS_TEXT} />
        <FirstStepsCard progress={progress} onNewManifest={openEditor} />
      </Column>
    );
  }
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={NO_TRIPS_TEXT}
      message="A vehicle appears on the map when its driver taps Start."
      action={{ label: 'Schedule a trip', onPress: openEditor }}
    />
  );
}
