/** A rejection handler for an operation whose failure needs no response. */
export function ignoreError() {}

/**
 * Returns `enqueueOperation(operation)`, which calls `operation` once every earlier one has settled,
 * and returns a promise of its result.
 */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(operation) {
    const runOperation = () => operation();
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  };
}

/** Settles with `promise`, or resolves to undefined after `timeoutMs` if that is sooner. */
export function waitAtMost(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
