import { describeJobResult, formatExportStorage, formatRemainingTime } from './exportText';

const DONE_JOB = {
  status: 'done',
  error: null,
  format: 'm4a',
  bitrateKbps: 192,
  durationMs: 213_000,
  sizeBytes: 5_100_000,
};

describe('formatRemainingTime', () => {
  it.each([
    [0, '1 s left'],
    [1200, '2 s left'],
    [59_500, '1 min left'],
    [170_000, '3 min left'],
  ])('formats %p ms as %p', (remainingMs, expectedText) => {
    expect(formatRemainingTime(remainingMs)).toBe(expectedText);
  });
});

describe('describeJobResult', () => {
  it.each([
    [{}, 'M4A 192 kbps · 3:33 · 5.1 MB'],
    [{ format: 'flac', bitrateKbps: null }, 'FLAC · 3:33 · 5.1 MB'],
    [{ status: 'cancelled' }, 'Cancelled'],
    [{ status: 'failed', error: 'DRM_PROTECTED' }, 'This file is copy-protected (DRM).'],
  ])('describes %j', (fields, expectedText) => {
    expect(describeJobResult({ ...DONE_JOB, ...fields })).toBe(expectedText);
  });
});

describe('formatExportStorage', () => {
  it('counts only finished files', () => {
    const jobs = [DONE_JOB, DONE_JOB, { ...DONE_JOB, status: 'failed' }];

    expect(formatExportStorage(jobs)).toBe('2 files · 10.2 MB');
  });
});
