import RecordEditorScreen from './editor/RecordEditorScreen';
import ExportScreen from './export/ExportScreen';
import RiderImportScreen from './import/RiderImportScreen';
import LinkRequestsScreen from './links/LinkRequestsScreen';
import MissingPinsScreen from './pins/MissingPinsScreen';
import RiderDetailScreen from './rider/RiderDetailScreen';

export const RECORD_ROUTES = {
  RecordEditor: RecordEditorScreen,
  RiderDetail: RiderDetailScreen,
  LinkRequests: LinkRequestsScreen,
  RiderImport: RiderImportScreen,
  MissingPins: MissingPinsScreen,
  Export: ExportScreen,
};
