import { createEventQueue } from './eventQueue';
import { createManifestSync } from './manifestSync';
import { createPositionPublisher } from './positionPublisher';
import { createRunStore } from './runStore';

/** Builds the services that let a driver run a manifest offline and from the background task. */
export function createDriverServices(core) {
  const runStore = createRunStore(core);
  const eventQueue = createEventQueue({ ...core, runStore });
  const positionPublisher = createPositionPublisher({ ...core, runStore, eventQueue });

  return {
    runStore,
    eventQueue,
    positionPublisher,
    manifestSync: createManifestSync({ ...core, runStore }),

    stopDriverServices() {
      positionPublisher.stopChecks();
      eventQueue.stopSending();
      runStore.closeStore();
    },
  };
}
