import DuplicateDatePicker from './fields/DuplicateDatePicker';
import KindSheet from './fields/KindSheet';
import TextFieldSheet from './fields/TextFieldSheet';
import RepeatSheet from './repetition/RepeatSheet';
import AssignmentSheet from './resources/AssignmentSheet';
import AddRidersSheet from './riders/AddRidersSheet';
import GroupRidersSheet from './riders/GroupRidersSheet';
import ScheduleReviewSheet from './saving/ScheduleReviewSheet';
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
  groupRiders: GroupRidersSheet,
  kind: KindSheet,
  map: StopMapSheet,
  newStop: NewStopSheet,
  repeat: RepeatSheet,
  returnTime: ReturnTimePicker,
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
