import { flushPromises } from '@test/support/testStores';

import { createTrackLocks } from './trackLocks';

let locks, startedNames;

beforeEach(() => {
  locks = createTrackLocks();
  startedNames = [];
});

/** Requests a task that runs until the returned function is called. */
function requestTask(method, name, trackId = 'track') {
  let finishTask;
  const finished = new Promise((resolve) => (finishTask = resolve));
  locks[method](trackId, () => {
    startedNames.push(name);
    return finished;
  });
  return () => {
    finishTask();
    return flushPromises();
  };
}

describe('runRead', () => {
  it('runs concurrently with other reads', () => {
    requestTask('runRead', 'export');
    requestTask('runRead', 'waveform');
    expect(startedNames).toEqual(['export', 'waveform']);
  });

  it('waits for an earlier write', async () => {
    const finishSave = requestTask('runWrite', 'save');
    requestTask('runRead', 'export');
    await flushPromises();
    expect(startedNames).toEqual(['save']);
    await finishSave();
    expect(startedNames).toEqual(['save', 'export']);
  });

  it('runs after a write that failed', async () => {
    locks.runWrite('track', () => Promise.reject(new Error('Failed'))).catch(() => {});
    expect(await locks.runRead('track', async () => 'result')).toBe('result');
  });
});

describe('runWrite', () => {
  it('waits for every earlier read', async () => {
    const finishExport = requestTask('runRead', 'export');
    const finishWaveform = requestTask('runRead', 'waveform');
    requestTask('runWrite', 'save');
    await finishWaveform();
    expect(startedNames).not.toContain('save');
    await finishExport();
    expect(startedNames).toContain('save');
  });

  it('does not wait for another track', () => {
    requestTask('runRead', 'export', 'otherTrack');
    requestTask('runWrite', 'save');
    expect(startedNames).toEqual(['export', 'save']);
  });
});
