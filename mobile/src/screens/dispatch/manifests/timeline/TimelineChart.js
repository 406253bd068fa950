import { addMinutes, listTimelineHours, MINUTE_MS } from '@ridebell/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useOrganization } from '../../../../context/SessionProvider';
import { useNow } from '../../../../hooks/useClock';
import ResourceTrack from './ResourceTrack';
import TimelineAxis from './TimelineAxis';
import TimelineGrid from './TimelineGrid';
import { HOUR_WIDTH, NAME_COLUMN_WIDTH } from './timelineLayout';
import TimelineLegend from './TimelineLegend';

// FlashList otherwise keeps rows that are added at the top out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };
const MIN_VISIBLE_PAST_MINUTES = 30;

/**
 * Opens about an hour before `now`, or without it at the earliest span. The offset is a whole hour,
 * because a partly covered label such as 16:00 reads as 6:00.
 */
function getInitialOffset(manifests, now, hours) {
  const [firstSpanStart] = manifests.map((manifest) => manifest.spanStart).sort();
  const firstVisibleAt = now ? addMinutes(now, -MIN_VISIBLE_PAST_MINUTES) : firstSpanStart;
  return (
    Math.max(
      0,
      hours.findLastIndex((hour) => hour <= firstVisibleAt),
    ) * HOUR_WIDTH
  );
}

/**
 * One virtualized list inside a horizontal scroll view. Names stay in view because `pinnedStyle`
 * moves them by the scroll offset, on the UI thread.
 */
export default function TimelineChart({ rows, date, isToday, resourceType, selection }) {
  const { timeZone } = useOrganization();
  const currentInstant = useNow(MINUTE_MS);
  const now = isToday ? currentInstant : null;
  const scrollRef = useRef(null);
  const hasInitialOffsetRef = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [handleScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true }),
  );
  const pinnedStyle = { transform: [{ translateX: scrollX }] };

  const manifests = useMemo(() => rows.flatMap((row) => row.lanes.flat()), [rows]);
  const hours = useMemo(() => {
    const spans = now ? [...manifests, { spanStart: now, spanEnd: now }] : manifests;
    return listTimelineHours(spans, date, timeZone);
  }, [date, manifests, now, timeZone]);

  function applyInitialOffset() {
    if (hasInitialOffsetRef.current) return;
    hasInitialOffsetRef.current = true;
    scrollRef.current.scrollTo({ x: getInitialOffset(manifests, now, hours), animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      style={styles.chart}
      onScroll={handleScroll}
      onContentSizeChange={applyInitialOffset}
    >
      <View style={{ width: NAME_COLUMN_WIDTH + hours.length * HOUR_WIDTH }}>
        <TimelineAxis hours={hours} now={now} pinnedStyle={pinnedStyle} />
        <View style={styles.chart}>
          <TimelineGrid rows={rows} hours={hours} now={now} pinnedStyle={pinnedStyle} />
          <FlashList
            key={resourceType}
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => (
              <ResourceTrack
                row={item}
                resourceType={resourceType}
                hours={hours}
                selection={selection}
                pinnedStyle={pinnedStyle}
              />
            )}
            ListFooterComponent={<TimelineLegend pinnedStyle={pinnedStyle} />}
            maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
          />
        </View>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
});
