import { LIMITS } from '@ridebell/domain';
import ChipRow from '../../../../components/controls/ChipRow';
import FilterChip from '../../../../components/controls/FilterChip';
import TextButton from '../../../../components/controls/TextButton';
import Section from '../../../../components/layout/Section';

export default function StopListHeader({ editor: { plan, openSheet } }) {
  if (plan.stops.length === 0) return <Section title="Stops" />;
  const isGroup = plan.kind === 'group';
  const isFull = plan.stops.length >= LIMITS.stopsPerManifest;
  const addStopAction = { label: 'Add a stop', onPress: () => openSheet('newStop') };
  const addRidersAction = { label: 'Add riders', onPress: () => openSheet('addRiders') };

  return (
    <Section
      title={isFull ? `Stops · limit of ${LIMITS.stopsPerManifest}` : 'Stops'}
      action={
        <TextButton icon="add" disabled={isFull} {...(isGroup ? addStopAction : addRidersAction)} />
      }
    >
      <ChipRow>
        <FilterChip
          label="Suggest order and times"
          icon="sparkles"
          onPress={() => openSheet('suggestion')}
        />
        <FilterChip label="Shift times" icon="time-outline" onPress={() => openSheet('shift')} />
        {!isGroup && <FilterChip icon="add" disabled={isFull} {...addStopAction} />}
      </ChipRow>
    </Section>
  );
}
