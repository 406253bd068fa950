import { formatManifestName } from '@ridebell/domain';
import { StyleSheet, View } from 'react-native';
import SpringPressable from '../../../../components/controls/SpringPressable';
import AppText from '../../../../components/display/AppText';
import Icon from '../../../../components/display/Icon';
import { useOrganization } from '../../../../context/SessionProvider';
import { colors, tones, touchTargets } from '../../../../styles/tokens';
import { MANIFEST_STATUS_STYLES } from '../../../../utils/statusStyles';
import { formatManifestLabel } from '../manifestText';
import { getInstantOffset, LANE_HEIGHT, MAX_FONT_SCALE, NAME_COLUMN_WIDTH } from './timelineLayout';

const STATUS_ICONS = { in_progress: 'navigate', completed: 'checkmark' };

/** A manifest's span. The solid part at its start is the buffer before the first stop. */
export default function SpanBlock({ manifest, top, hours, selection }) {
  const organization = useOrganization();
  const isSelected = selection.isSelected(manifest);
  const tone = isSelected ? 'accent' : MANIFEST_STATUS_STYLES[manifest.status].tone;
  const icon = isSelected ? 'checkmark-circle' : STATUS_ICONS[manifest.status];
  const { color, backgroundColor, borderColor } = tones[tone];
  const startOffset = getInstantOffset(manifest.spanStart, hours);
  const width = getInstantOffset(manifest.spanEnd, hours) - startOffset;
  const bufferWidth = getInstantOffset(manifest.firstStopAt, hours) - startOffset;
  const touchMargin = Math.max(0, touchTargets.standard - width) / 2;

  return (
    <SpringPressable
      accessibilityLabel={formatManifestLabel(manifest, organization)}
      hitSlop={{ left: touchMargin, right: touchMargin }}
      style={[
        styles.block,
        manifest.status === 'draft' && styles.draft,
        { top, left: NAME_COLUMN_WIDTH + startOffset, width, borderColor: color },
      ]}
      {...selection.getPressableProps(manifest)}
    >
      <View style={[styles.buffer, { width: bufferWidth, backgroundColor: borderColor }]}>
        {Boolean(icon) && <Icon name={icon} size={14} />}
      </View>
      <View style={[styles.trip, { backgroundColor }]}>
        <AppText
          variant="captionStrong"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {formatManifestName(manifest, organization)}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    flexDirection: 'row',
    height: LANE_HEIGHT,
    borderRadius: 10,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  draft: { borderStyle: 'dashed' },
  buffer: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  trip: { flex: 1, justifyContent: 'center', paddingLeft: 5 },
  name: { fontSize: 11, lineHeight: 14 },
});
