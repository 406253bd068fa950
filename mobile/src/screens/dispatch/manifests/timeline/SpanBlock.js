import { formatManifestName } from '@ridebell/domain';
import { StyleSheet, View } from 'react-native';
import SpringPressable from '../../../../components/controls/SpringPressable';
import AppText from '../../../../components/display/AppText';
import Icon from '../../../../components/display/Icon';
import { useOrganization } from '../../../../context/SessionProvider';
import { colors, tones } from '../../../../styles/tokens';
import { formatManifestLabel } from '../../../../utils/manifestText';
import { MANIFEST_STATUS_STYLES } from '../../../../utils/statusStyles';
import {
  getInstantOffset,
  HOUR_WIDTH,
  LANE_HEIGHT,
  MAX_FONT_SCALE,
  NAME_COLUMN_WIDTH,
} from './timelineLayout';

const STATUS_ICONS = { in_progress: 'navigate', completed: 'checkmark' };
const MIN_INNER_NAME_WIDTH = 84;

/**
 * A manifest's span. The solid part at its start is the buffer before the first stop. A short trip's
 * name goes after the block, if there is more room before `nextManifest` than inside.
 */
export default function SpanBlock({ manifest, nextManifest, laneIndex, hours, selection }) {
  const organization = useOrganization();
  const isSelected = selection.isSelected(manifest);
  const tone = isSelected ? 'accent' : MANIFEST_STATUS_STYLES[manifest.status].tone;
  const icon = isSelected ? 'checkmark-circle' : STATUS_ICONS[manifest.status];
  const { color, backgroundColor, borderColor } = tones[tone];

  const startOffset = getInstantOffset(manifest.spanStart, hours);
  const firstStopOffset = getInstantOffset(manifest.firstStopAt, hours);
  const endOffset = getInstantOffset(manifest.spanEnd, hours);
  const nextOffset = nextManifest
    ? getInstantOffset(nextManifest.spanStart, hours)
    : hours.length * HOUR_WIDTH;
  const isNameInside =
    endOffset - firstStopOffset >= Math.min(MIN_INNER_NAME_WIDTH, nextOffset - endOffset);
  const position = {
    top: laneIndex * LANE_HEIGHT,
    left: NAME_COLUMN_WIDTH + startOffset,
    maxWidth: nextOffset - startOffset,
  };

  const name = (
    <AppText
      variant="captionStrong"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.name}
    >
      {formatManifestName(manifest, organization)}
    </AppText>
  );
  return (
    <SpringPressable
      accessibilityLabel={formatManifestLabel(manifest, organization)}
      style={[styles.touchTarget, position]}
      {...selection.getPressableProps(manifest)}
    >
      <View
        testID="span-block"
        style={[
          styles.block,
          manifest.status === 'draft' && styles.draft,
          { width: endOffset - startOffset, borderColor: color },
        ]}
      >
        <View
          style={[
            styles.buffer,
            { width: firstStopOffset - startOffset, backgroundColor: borderColor },
          ]}
        >
          {Boolean(icon) && <Icon name={icon} size={13} />}
        </View>
        <View style={[styles.trip, { backgroundColor }]}>{isNameInside && name}</View>
      </View>
      {!isNameInside && name}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    height: LANE_HEIGHT,
  },
  block: {
    flexDirection: 'row',
    height: 32,
    borderRadius: 9,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  draft: { borderStyle: 'dashed' },
  buffer: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  trip: { flex: 1, justifyContent: 'center' },
  name: { flexShrink: 1, paddingLeft: 6, paddingRight: 2 },
});
