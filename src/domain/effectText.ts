import { hasTapePitch, type EffectParameters } from './effect';
import { formatCount, formatSpeed, joinDetails } from './format';

export interface EffectUsage {
  trackCount: number;
  segmentCount: number;
}

/** Formats as "+3 semitones" or "−3.9 semitones". */
export function formatPitch(semitones: number): string {
  const magnitude = Number(Math.abs(semitones).toFixed(1));
  const sign = semitones < 0 ? '−' : '+';
  return (magnitude === 0 ? '' : sign) + formatCount(magnitude, 'semitone');
}

export function formatCutoff(lowpassHz: number | null): string {
  if (lowpassHz === null) {
    return 'Off';
  }
  return lowpassHz < 1000 ? `${lowpassHz} Hz` : `${lowpassHz / 1000} kHz`;
}

export function formatRotation(rotationHz: number): string {
  return rotationHz === 0 ? 'Off' : `${rotationHz.toFixed(2)} Hz`;
}

/** Lists the parameters that are not neutral, as in "0.80× tape · Reverb 40". */
export function describeEffect(effect: EffectParameters): string {
  const { speed, pitchSemitones, reverbMix, lowpassHz, radio, rotationHz } = effect;
  const isTape = hasTapePitch(effect);
  const description = joinDetails(
    speed !== 1 && `${formatSpeed(speed)} ${isTape ? 'tape' : 'speed'}`,
    pitchSemitones !== 0 && !isTape && formatPitch(pitchSemitones),
    rotationHz > 0 && '8D rotation',
    reverbMix > 0 && `Reverb ${reverbMix}`,
    lowpassHz !== null && 'Low-pass',
    radio && 'Radio filter',
  );
  return description || 'Original sound';
}

/** Describes what deleting an effect changes. */
export function describeEffectDeletion({ trackCount, segmentCount }: EffectUsage): string {
  const users = [
    ...(trackCount > 0 ? [formatCount(trackCount, 'track')] : []),
    ...(segmentCount > 0 ? [formatCount(segmentCount, 'segment')] : []),
  ];
  return users.length === 0
    ? 'No tracks or segments use it. This can’t be undone.'
    : `It’s used by ${users.join(' and ')}, which will go back to “None”. Your music files stay as they are.`;
}
