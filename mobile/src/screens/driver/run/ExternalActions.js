import { StyleSheet } from 'react-native';
import TextButton from '../../../components/controls/TextButton';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { spacing, touchTargets } from '../../../styles/tokens';
import { useExternalApps } from '../../../hooks/useExternalApps';

/** Navigate, if there is a `place`, and Call dispatch, if the organization has a phone number. */
export default function ExternalActions({ place }) {
  const { phone } = useOrganization();
  const { openNavigation, callPhone } = useExternalApps();
  if (!place && !phone) return null;
  return (
    <Row gap="smallGap" style={styles.row}>
      {Boolean(place) && (
        <TextButton
          label="Navigate"
          icon="compass-outline"
          onPress={() => openNavigation(place)}
          style={styles.button}
        />
      )}
      {Boolean(phone) && (
        <TextButton
          label="Call dispatch"
          icon="call-outline"
          onPress={() => callPhone(phone)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.smallGap },
  button: { flex: 1, gap: spacing.smallGap, minHeight: touchTargets.driver },
});
