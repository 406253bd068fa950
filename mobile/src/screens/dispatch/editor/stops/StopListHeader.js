import { LIMITS } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import ChipRow from '../../../../components/controls/ChipRow';
import FilterChip from '../../../../components/controls/FilterChip';
import TextButton from '../../../../components/controls/TextButton';
import AppText from '../../../../components/display/AppText';
import Row from '../../../../components/layout/Row';
import Section from '../../../../components/layout/Section';

export default function StopListHeader({ editor: { plan, openSheet } }) {
  if (plan.stops.length === 0) return <Section title="Stops" />;

  const addButtons = (
    <Row wraps style={styles.addButtons}>
      <TextButton label="Add a stop" icon="add" onPress={() => openSheet('newStop')} />
      {plan.kind === 'individual' && (
        <TextButton label="Add riders" icon="add" onPress={() => openSheet('addRiders')} />
      )}
    </Row>
  );
  const limitNotice = (
    <AppText variant="caption" tone="neutral">
      {`At the limit of ${LIMITS.stopsPerManifest} stops`}
    </AppText>
  );

  return (
    <Section
      title="Stops"
      action={plan.stops.length < LIMITS.stopsPerManifest ? addButtons : limitNotice}
    >
      <ChipRow>
        <FilterChip
          label="Suggest order and times"
          icon="sparkles"
          onPress={() => openSheet('suggestion')}
        />
        <FilterChip label="Shift times" icon="time-outline" onPress={() => openSheet('shift')} />
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  addButtons: { flex: 1, justifyContent: 'flex-end', rowGap: 0 },
});
