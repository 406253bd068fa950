import { formatCount } from '@ridebell/domain';
import { Animated, StyleSheet, View } from 'react-native';
import AppText from '../../../../components/display/AppText';
import { colors, spacing } from '../../../../styles/tokens';
import { RECORD_TYPES } from '../../../../utils/recordTypes';
import SpanBlock from './SpanBlock';
import { getRowHeight, MAX_FONT_SCALE, NAME_COLUMN_WIDTH } from './timelineLayout';

/** One driver's or vehicle's row of the timeline. */
export default function ResourceTrack({ row, resourceType, hours, selection, pinnedStyle }) {
  const { resource, lanes } = row;
  const name = resource ? RECORD_TYPES[resourceType].getTitle(resource) : `No ${resourceType}`;
  const isFree = lanes.length === 0;

  return (
    <View style={[styles.row, { height: getRowHeight(row) }]}>
      <Animated.View
        accessible
        accessibilityLabel={`${name}, ${isFree ? 'free all day' : formatCount(lanes.flat().length, 'trip')}`}
        style={[styles.nameCell, pinnedStyle]}
      >
        <AppText
          variant="captionStrong"
          tone={isFree || !resource ? 'neutral' : undefined}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name}
        </AppText>
      </Animated.View>
      {lanes.map((lane, laneIndex) =>
        // Index keys let FlashList reuse the blocks of a recycled row.
        lane.map((manifest, index) => (
          <SpanBlock
            key={index}
            manifest={manifest}
            nextManifest={lane[index + 1]}
            laneIndex={laneIndex}
            hours={hours}
            selection={selection}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  nameCell: {
    flex: 1,
    zIndex: 1,
    justifyContent: 'center',
    width: NAME_COLUMN_WIDTH,
    paddingLeft: spacing.screen,
    paddingRight: spacing.tinyGap,
    backgroundColor: colors.background,
  },
});
