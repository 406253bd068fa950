import { LIMITS } from '@ridebell/domain';

export const NOTE_FIELD_PROPS = {
  name: 'note',
  hint: `Sent with the alert. Up to ${LIMITS.eventNoteLength} characters.`,
  maxLength: LIMITS.eventNoteLength,
  multiline: true,
};
