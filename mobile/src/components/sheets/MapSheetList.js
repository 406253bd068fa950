import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import QueryList from '../lists/QueryList';

/** A `QueryList` inside a `MapSheetLayout`, where pulling down moves the sheet. */
export default function MapSheetList(listProps) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <QueryList canRefresh={false} renderScrollComponent={renderScrollComponent} {...listProps} />
  );
}
