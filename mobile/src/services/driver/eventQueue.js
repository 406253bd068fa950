import { listRideRestorationEvents } from '@ridebell/domain';
import { createEventSender } from './eventSender';
import { appendEvents, removeRejectedEvents } from './runs';

/** The driver's events. Each is written to the device before the screens show it, and then sent. */
export function createEventQueue(dependencies) {
  const { adapters, sessionStore, runStore } = dependencies;
  const sender = createEventSender(dependencies);

  function assignEventIds(events) {
    return events.map((event) => ({ ...event, id: adapters.createId() }));
  }

  async function changeRun(runId, getNextRun) {
    const { userId } = sessionStore.getState();
    await runStore.updateRun({ userId, runId, isWriteRequired: true }, (run) => {
      if (!run) throw new Error('This trip is no longer assigned to you.');
      return getNextRun(run);
    });
    sender.flushEvents();
  }

  return {
    ...sender,

    /** Queues `events`, which have no ids yet. Rejects with a message for the driver, and then queues none. */
    recordEvents(manifestId, events) {
      return changeRun(manifestId, (run) => appendEvents(run, assignEventIds(events)));
    },

    dismissRejectedEvents(manifestId, events) {
      return changeRun(manifestId, (run) => removeRejectedEvents(run, events));
    },

    /** Undoes the cancellation of a ride from `listRejectedRides`, and queues its events again. */
    restoreRejectedRide(manifestId, ride) {
      return changeRun(manifestId, (run) =>
        appendEvents(
          removeRejectedEvents(run, ride.events),
          assignEventIds(listRideRestorationEvents(run.manifest, ride)),
        ),
      );
    },
  };
}
