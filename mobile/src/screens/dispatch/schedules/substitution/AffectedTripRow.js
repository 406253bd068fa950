import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/display/AppText';
import ManifestSummaryRow from '../../../../components/manifests/ManifestSummaryRow';
import { spacing } from '../../../../styles/tokens';

const CONFLICT_STYLE = { label: 'Conflict', tone: 'danger' };
const ICON_TILE_WIDTH = 40;

export default function AffectedTripRow({ trip }) {
  const { manifest, conflict } = trip;
  const navigation = useNavigation();
  return (
    <>
      <ManifestSummaryRow
        manifest={manifest}
        statusStyle={conflict ? CONFLICT_STYLE : undefined}
        onPress={() => navigation.push('ManifestDetail', { manifestId: manifest.id })}
      />
      {Boolean(conflict) && (
        <AppText variant="caption" tone="danger" style={styles.conflict}>
          {conflict}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  conflict: { marginLeft: ICON_TILE_WIDTH + spacing.gap },
});
