import { createOperationQueue, waitAtMost } from './promises';

test('starts an operation after the previous one has settled', async () => {
  const enqueueOperation = createOperationQueue();
  const calls = [];
  enqueueOperation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    calls.push('first');
  });

  await enqueueOperation(() => calls.push('second'));

  expect(calls).toEqual(['first', 'second']);
});

test('runs an operation after the previous one has rejected', async () => {
  const enqueueOperation = createOperationQueue();
  enqueueOperation(() => Promise.reject(new Error('Simulated failure')));

  await expect(enqueueOperation(() => 'result')).resolves.toBe('result');
});

test('waitAtMost resolves to the result of a promise that settles in time', async () => {
  await expect(waitAtMost(Promise.resolve('result'), 60_000)).resolves.toBe('result');
});

test('waitAtMost resolves to undefined for a promise that stays pending', async () => {
  await expect(waitAtMost(new Promise(() => {}), 0)).resolves.toBeUndefined();
});
