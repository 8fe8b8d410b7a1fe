import NativeBackgroundTask from '../../../specs/NativeBackgroundTask';
import { createPhoneBackgroundTask } from './phoneBackgroundTask';

jest.mock('../../../specs/NativeBackgroundTask', () => {
  const module = {
    isActive: false,
    beginTask: () => (module.isActive = true),
    endTask: () => (module.isActive = false),
  };
  return module;
});

describe('createPhoneBackgroundTask', () => {
  it('keeps the app running only during the task', async () => {
    const wasActive = await createPhoneBackgroundTask().runTask(
      async () => NativeBackgroundTask.isActive,
    );

    expect([wasActive, NativeBackgroundTask.isActive]).toEqual([true, false]);
  });

  it('ends the request when the task fails', async () => {
    const running = createPhoneBackgroundTask().runTask(() => Promise.reject(new Error('failed')));

    await expect(running).rejects.toThrow('failed');
    expect(NativeBackgroundTask.isActive).toBe(false);
  });

  it('keeps the app running until the last of overlapping tasks ends', async () => {
    const { runTask } = createPhoneBackgroundTask();

    const wasActiveAfterInnerTask = await runTask(async () => {
      await runTask(async () => {});
      return NativeBackgroundTask.isActive;
    });

    expect(wasActiveAfterInnerTask).toBe(true);
  });
});
