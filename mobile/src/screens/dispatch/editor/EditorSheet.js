import ScheduleReviewSheet from '../../../components/schedules/ScheduleReviewSheet';
import AssignmentSheet from './fields/AssignmentSheet';
import DuplicateDatePicker from './fields/DuplicateDatePicker';
import KindSheet from './fields/KindSheet';
import TextFieldSheet from './fields/TextFieldSheet';
import RepeatSheet from './repetition/RepeatSheet';
import AddRidersSheet from './riders/AddRidersSheet';
import RiderListSheet from './riders/RiderListSheet';
import StaleSaveSheet from './saving/StaleSaveSheet';
import UnchangedDatesSheet from './saving/UnchangedDatesSheet';
import NewStopSheet from './stops/NewStopSheet';
import SharedStopSheet from './stops/SharedStopSheet';
import StopMapSheet from './stops/StopMapSheet';
import StopSheet from './stops/StopSheet';
import ReturnTimePicker from './times/ReturnTimePicker';
import ShiftSheet from './times/ShiftSheet';
import SuggestionSheet from './times/SuggestionSheet';

const SHEET_COMPONENTS = {
  addRiders: AddRidersSheet,
  assignment: AssignmentSheet,
  duplicateDate: DuplicateDatePicker,
  kind: KindSheet,
  map: StopMapSheet,
  newStop: NewStopSheet,
  repeat: RepeatSheet,
  returnTime: ReturnTimePicker,
  riderList: RiderListSheet,
  scheduleReview: ScheduleReviewSheet,
  sharedStop: SharedStopSheet,
  shift: ShiftSheet,
  staleSave: StaleSaveSheet,
  stop: StopSheet,
  suggestion: SuggestionSheet,
  textField: TextFieldSheet,
  unchangedDates: UnchangedDatesSheet,
};

/** Renders the sheet that `editor.openSheet(type, props)` asked for. */
export default function EditorSheet({ editor, ...sharedProps }) {
  if (!editor.sheet) return null;
  const Sheet = SHEET_COMPONENTS[editor.sheet.type];
  return (
    <Sheet editor={editor} onClose={editor.closeSheet} {...sharedProps} {...editor.sheet.props} />
  );
}
