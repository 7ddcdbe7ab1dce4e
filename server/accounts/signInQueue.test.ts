import { SignInQueue } from './signInQueue';

/** A queue whose turns are all taken until `free` is called. */
function fullQueue(longestWaitMs?) {
  const queue = new SignInQueue(longestWaitMs);
  let free;
  const held = new Promise((resolve) => (free = resolve));
  [1, 2].forEach(() =>
    queue.run(
      () => held,
      () => false,
    ),
  );
  return { queue, free };
}

test('a sign-in whose client has left is not hashed', async () => {
  const { queue, free } = fullQueue();
  const hash = jest.fn();
  let left = false;
  const abandoned = queue.run(hash, () => left);
  const next = queue.run(
    async () => 'hashed',
    () => false,
  );
  left = true;
  free();
  await expect(abandoned).rejects.toMatchObject({ reason: 'busy' });
  expect(await next).toBe('hashed');
  expect(hash).not.toHaveBeenCalled();
});

test('a sign-in that gets no turn in time is told when to come back, and costs no turn', async () => {
  const { queue, free } = fullQueue(10);
  const hash = jest.fn();
  for (let late = 0; late < 3; late++) {
    await expect(queue.run(hash, () => false)).rejects.toMatchObject({
      status: 503,
      extra: { retryAfterSeconds: 1 },
    });
  }
  free();
  expect(
    await queue.run(
      async () => 'hashed',
      () => false,
    ),
  ).toBe('hashed');
  expect(hash).not.toHaveBeenCalled();
});
