import { createOperationQueue } from './promises';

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
