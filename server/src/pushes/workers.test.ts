import { addSeconds } from 'date-fns';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createFakePushSender } from '../../dev/fakePushSender.ts';
import { createNewsItem } from '../../test/catalogFixtures.ts';
import { fetchPushes, registerDevice } from '../../test/notificationFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { enqueueJob, RELEASE_QUEUE_NAME, SEND_QUEUE_NAME } from './jobQueue.ts';
import { pushes } from './tables.ts';
import { processReleaseJobs, processSendJob, startWorkers } from './workers.ts';

const POLL_OPTIONS = { timeout: 20_000 };

const server = useTestServer({ createProviders: () => ({ pushSender: createFakePushSender() }) });
let member, deviceToken, pushSender;

beforeEach(async () => {
  member = await server.createMember({ newsOptIn: true });
  deviceToken = await registerDevice(member, { platform: 'ios' });
  pushSender = server.dependencies.pushSender;
  vi.spyOn(pushSender, 'sendPush');
});

async function enqueueSendJob() {
  await createNewsItem(server);
  await processReleaseJobs(server.dependencies);
}

/** Backdates every job by an hour, since pg-boss reads the database's clock. */
async function advanceJobClock() {
  const backdateJobs = `update pgboss.job
    set start_after = start_after - interval '1 hour', started_on = started_on - interval '1 hour'`;
  await server.database.execute(backdateJobs);
  await server.dependencies.jobQueue.expire();
  await server.database.execute(backdateJobs);
}

test('sends a change once with two sets of workers running', async () => {
  const stopFunctions = [startWorkers(server.dependencies), startWorkers(server.dependencies)];

  await createNewsItem(server);
  await expect.poll(() => pushSender.sentPushes, POLL_OPTIONS).not.toEqual([]);
  await Promise.all(stopFunctions.map(stopWorkers => stopWorkers()));

  const [message] = await fetchPushes(server, deviceToken);
  expect(pushSender.sentPushes).toEqual([{ deviceToken, message }]);
});

test('finishes a running send before the workers stop', async () => {
  await enqueueSendJob();
  pushSender.sendPush.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 500, { status: 'accepted' })),
  );
  const stopWorkers = startWorkers(server.dependencies);
  await expect.poll(() => pushSender.sendPush, POLL_OPTIONS).toHaveBeenCalled();

  await stopWorkers();

  expect(await server.database.select().from(pushes)).toMatchObject([{ isSent: true }]);
});

test('runs the next job after one fails', async () => {
  await enqueueSendJob();
  await enqueueSendJob();
  pushSender.sendPush.mockRejectedValueOnce(new Error('status 503'));

  onTestFinished(startWorkers(server.dependencies));

  await expect.poll(() => pushSender.sentPushes, POLL_OPTIONS).toHaveLength(1);
});

test('does not send the pushes of an Android device', async () => {
  await registerDevice(member, { platform: 'android' });
  await enqueueSendJob();

  await processSendJob(server.dependencies);

  expect(pushSender.sentPushes).toMatchObject([{ deviceToken }]);
});

test('does not send a queued push to a device that changed owner', async () => {
  await enqueueSendJob();
  await registerDevice(await server.createMember(), { deviceToken, platform: 'ios' });

  await processSendJob(server.dependencies);

  expect(pushSender.sentPushes).toEqual([]);
});

test('retries only the pushes that failed', async () => {
  const otherToken = await registerDevice(member, { platform: 'ios' });
  await enqueueSendJob();
  pushSender.sendPush.mockRejectedValueOnce(new Error('status 429'));
  await expect(processSendJob(server.dependencies)).rejects.toThrow('1 of 2 pushes failed');

  await advanceJobClock();
  await processSendJob(server.dependencies);

  const sentTokens = pushSender.sentPushes.map(push => push.deviceToken);
  expect(sentTokens.toSorted()).toEqual([deviceToken, otherToken].toSorted());
});

test('retries a job that a killed process left active', async () => {
  await enqueueSendJob();
  await server.dependencies.jobQueue.fetch(SEND_QUEUE_NAME);

  await advanceJobClock();
  await processSendJob(server.dependencies);

  expect(pushSender.sentPushes).toHaveLength(1);
});

test('releases a push after an interrupted release', async () => {
  await createNewsItem(server);
  vi.spyOn(server.dependencies.jobQueue, 'send').mockRejectedValueOnce(new Error('interrupted'));
  await expect(processReleaseJobs(server.dependencies)).rejects.toThrow('interrupted');

  await advanceJobClock();
  await processReleaseJobs(server.dependencies);

  expect(await fetchPushes(server, deviceToken)).toHaveLength(1);
});

test('discards a job whose transaction rolls back', async () => {
  const { jobQueue } = server.dependencies;

  const transactionResult = server.database.transaction(async transaction => {
    await enqueueJob(jobQueue, transaction, RELEASE_QUEUE_NAME);
    transaction.rollback();
  });

  await expect(transactionResult).rejects.toThrow('Rollback');
  expect(await jobQueue.getQueueSize(RELEASE_QUEUE_NAME)).toBe(0);
});

test.each([
  ['deletes a device that became unregistered after its registration', 1, 401],
  ['keeps a device that registered again after it became unregistered', -1, 200],
])('%s', async (_, offsetSeconds, expectedStatus) => {
  await enqueueSendJob();
  const unregisteredAt = addSeconds(server.now, offsetSeconds).toISOString();
  pushSender.sendPush.mockResolvedValue({ status: 'unregistered', unregisteredAt });

  await processSendJob(server.dependencies);

  await server.createClient(deviceToken).get('/devices/pushes').expect(expectedStatus);
});

test('logs a refused push instead of retrying it', async () => {
  await enqueueSendJob();
  pushSender.sendPush.mockResolvedValue({ status: 'refused', reason: 'BadDeviceToken' });
  await processSendJob(server.dependencies);

  await advanceJobClock();
  await processSendJob(server.dependencies);

  expect(pushSender.sendPush).toHaveBeenCalledOnce();
  expect(server.logLines.join()).toContain('BadDeviceToken');
});
