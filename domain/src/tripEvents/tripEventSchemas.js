import { z } from 'zod';
import { GROUP_STATUSES, idSchema, instantSchema, LIMITS } from '../common/index.js';
import { eventNoteSchema } from '../manifests/index.js';

export const STOP_EVENT_KINDS = ['arrive', 'check_in', 'check_out', 'no_show', 'cancel_stop'];

export const TRIP_EVENT_LABELS = {
  start_manifest: 'Start',
  arrive: 'Arrived',
  check_in: 'Check-in',
  check_out: 'Check-out',
  no_show: 'No-show',
  cancel_stop: 'Cancellation',
  undo_event: 'Undo',
  group_status: 'Group status',
  cancel_manifest: 'Trip cancellation',
};

export const GROUP_STATUS_LABELS = {
  in_transit: 'In transit',
  arrived_pickup: 'Arrived for pickup',
  arrived_dropoff: 'Arrived for drop-off',
  delayed: 'Delayed',
  cancelled: 'Cancelled',
  completed: 'Completed',
  other: 'Other',
};

export const tripEventSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(TRIP_EVENT_LABELS)),
  at: instantSchema,
  stopId: idSchema.nullish(),
  targetEventId: idSchema.nullish(),
  groupStatus: z.enum(GROUP_STATUSES).nullish(),
  note: eventNoteSchema,
  lat: z.number().nullish(),
  lng: z.number().nullish(),
});

export const tripEventBatchSchema = z.object({
  events: z
    .array(tripEventSchema)
    .max(LIMITS.eventsPerRequest, `A request can have at most ${LIMITS.eventsPerRequest} events`),
});
