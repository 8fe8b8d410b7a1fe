import { useState } from 'react';

import {
  areEffectParametersEqual,
  getEffectParameters,
  getTapePitch,
  hasTapePitch,
  type Effect,
  type EffectParameters,
} from '@/domain/effect';
import { useCurrentTrack, useEffectById } from '@/hooks/useTrack';

interface DraftState {
  /** The effect that the draft started from. */
  sourceId: string | null;
  parameters: EffectParameters;
  isPitchLinked: boolean;
}

export type EffectDraft = ReturnType<typeof useEffectDraft>;

function createState(source: Effect | null): DraftState {
  const parameters = getEffectParameters(source);
  return { sourceId: source?.id ?? null, parameters, isPitchLinked: hasTapePitch(parameters) };
}

/** The effect on the Simple tab. It mirrors the current track's effect until its first change. */
export function useEffectDraft() {
  const trackEffect = useEffectById(useCurrentTrack()?.activeEffectId ?? null);
  const [ownState, setOwnState] = useState<DraftState | null>(null);
  const { sourceId, parameters, isPitchLinked } = ownState ?? createState(trackEffect);
  const source = useEffectById(sourceId);
  const hasChanges = !areEffectParametersEqual(parameters, getEffectParameters(source));

  function updateDraft(changes: Partial<EffectParameters>, shouldLinkPitch: boolean) {
    const changedParameters = { ...parameters, ...changes };
    if (shouldLinkPitch) {
      changedParameters.pitchSemitones = getTapePitch(changedParameters.speed);
    }
    setOwnState({ sourceId, parameters: changedParameters, isPitchLinked: shouldLinkPitch });
  }

  return {
    source,
    parameters,
    isPitchLinked,
    hasChanges,
    /** Null while the draft mirrors the track. */
    previewParameters: ownState?.parameters ?? null,

    /** Setting the pitch unlinks it from the speed. */
    setParameters: (changes: Partial<EffectParameters>) =>
      updateDraft(changes, isPitchLinked && changes.pitchSemitones === undefined),
    setPitchLinked: (isLinked: boolean) =>
      updateDraft(isLinked ? {} : { pitchSemitones: 0 }, isLinked),
    /** Null starts from the original sound. */
    startFrom: (effect: Effect | null) => setOwnState(createState(effect)),
    mirrorTrack: () => setOwnState(null),
  };
}
