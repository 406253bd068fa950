import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesProvider';
import { colors, radii } from '../../styles/tokens';
import NoticeStrip from '../feedback/NoticeStrip';
import SheetHandle from './SheetHandle';

const COLLAPSED_HEIGHT = 150;
const INITIAL_SNAP_INDEX = 1;
const FULL_HEIGHT_SNAP_INDEX = 2;

/**
 * A full-size map under a draggable sheet that opens at `sheetFraction` of the height. While the map
 * can't load, the sheet fills the screen. `topInset` is the part of the map under the status bar.
 * Scroll the content with `MapSheetScrollContent` or `MapSheetList`.
 */
export default function MapSheetLayout({
  mapProps,
  mapContent,
  sheetFraction,
  topInset = 0,
  sheetRef,
  children,
}) {
  const { MapView } = useServices().adapters.map;
  const [height, setHeight] = useState(0);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, `${Math.round(sheetFraction * 100)}%`, '100%'],
    [sheetFraction],
  );
  const edgePadding = useMemo(
    () => ({ top: topInset, bottom: Math.round(Math.max(0, height - topInset) * sheetFraction) }),
    [height, sheetFraction, topInset],
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MapView
        {...mapProps}
        style={StyleSheet.absoluteFill}
        edgePadding={edgePadding}
        onLoadFailure={() => {
          setHasMapFailed(true);
          mapProps.onLoadFailure?.();
        }}
        onLoadRecovery={() => {
          setHasMapFailed(false);
          mapProps.onLoadRecovery?.();
        }}
      >
        {mapContent}
      </MapView>
      <BottomSheet
        ref={sheetRef}
        index={hasMapFailed ? FULL_HEIGHT_SNAP_INDEX : INITIAL_SNAP_INDEX}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        animateOnMount={false}
        // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
        accessible={false}
        handleComponent={SheetHandle}
        backgroundStyle={styles.sheet}
      >
        {hasMapFailed && (
          <NoticeStrip icon="map-outline" tone="neutral" text="The map couldn't load" />
        )}
        {children}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheetBackground,
  },
});
