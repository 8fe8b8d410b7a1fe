import { getEffectParameters } from '@/domain/effect';
import { estimateSizeBytes, MAX_WAV_AUDIO_BYTES } from '@/domain/exportEstimate';
import { createExportFileName } from '@/domain/exportFileName';
import {
  isJobActive,
  isJobDone,
  isLossless,
  type ExportJob,
  type ExportOptions,
} from '@/domain/exportJob';
import { getExportErrorMessage } from '@/domain/exportText';
import { createId } from '@/domain/id';
import { getPlayLengthMs } from '@/domain/playLength';
import type { Track } from '@/domain/track';
import type { TrackSettings } from '@/services/audioEngine/audioEngine';

import { findEffect } from './effectStore';
import { getTrackSettings, type CatalogStores } from './trackCatalog';

export interface ExportPlan {
  track: Track;
  options: ExportOptions;
  settings: TrackSettings;
  effectName: string | null;
  durationMs: number;
  /** An estimate. */
  sizeBytes: number;
}

/** Applies `options` to the settings with which `track` plays. */
export function createExportPlan(
  stores: CatalogStores,
  track: Track,
  options: ExportOptions,
): ExportPlan {
  const effect = findEffect(stores.effects.getState(), options.effectId);
  const settings: TrackSettings = {
    ...getTrackSettings(stores, track.id),
    effect: getEffectParameters(effect),
    ...(!options.includeBalance && { balanceL: 1, balanceR: 1 }),
  };
  const durationMs = getPlayLengthMs(track.durationMs, settings);
  return {
    track,
    options: { ...options, effectId: effect?.id ?? null },
    settings,
    effectName: effect?.name ?? null,
    durationMs: Math.round(durationMs),
    sizeBytes: estimateSizeBytes(track, options, durationMs),
  };
}

/** Returns the user's text for why `plan` cannot give a useful file, or null when it can. */
export function validatePlan(plan: ExportPlan): string | null {
  if (plan.track.isMissing) {
    return getExportErrorMessage('FILE_NOT_FOUND');
  }
  if (plan.durationMs === 0) {
    return getExportErrorMessage('NOTHING_TO_EXPORT');
  }
  if (plan.options.format === 'wav' && plan.sizeBytes > MAX_WAV_AUDIO_BYTES) {
    return getExportErrorMessage('WAV_TOO_LARGE');
  }
  if (plan.settings.balanceL === 0 && plan.settings.balanceR === 0) {
    return 'Both ears are at 0%, so the file would be silent. Turn off the ear balance.';
  }
  return null;
}

/** Returns a queued job whose file name differs from those of the files of `otherJobs`. */
export function createExportJob(plan: ExportPlan, otherJobs: ExportJob[]): ExportJob {
  const { track, options, settings, effectName, durationMs, sizeBytes } = plan;
  const label = effectName ?? (settings.segments.length > 0 ? 'Edit' : null);
  const existingNames = otherJobs
    .filter((job) => isJobActive(job) || isJobDone(job))
    .map((job) => job.fileName);
  return {
    ...options,
    id: createId(),
    trackId: track.id,
    bitrateKbps: isLossless(options.format) ? null : options.bitrateKbps,
    status: 'queued',
    progress: 0,
    fileName: createExportFileName(
      { title: track.title, label, format: options.format },
      existingNames,
    ),
    outputUri: null,
    error: null,
    durationMs,
    sizeBytes,
    createdAt: Date.now(),
  };
}
