export const DUPLICATE_OUTCOME = { status: 'duplicate' };

export function createAppliedOutcome(manifest, details) {
  return { status: 'applied', manifest, ...details };
}

export function createRejectedOutcome(code, message) {
  return { status: 'rejected', code, message };
}

const STATUS_MESSAGES = {
  draft: 'This trip is still a draft.',
  scheduled: 'Start the trip first.',
  in_progress: 'This trip has already started.',
  completed: 'This trip is already completed.',
  cancelled: 'This trip was cancelled.',
};

/** Rejects an event because the manifest's status does not allow it. */
export function createStatusRejection({ status }) {
  return createRejectedOutcome(`manifest_${status}`, STATUS_MESSAGES[status]);
}
