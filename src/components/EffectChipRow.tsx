import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { getEffectIcon } from './effectIcons';
import { ChipRow } from './ui/ChipRow';

interface EffectChipRowProps {
  /** Null selects "None". */
  selectedId: string | null;
  onSelect(effectId: string | null): void;
}

export function EffectChipRow({ selectedId, onSelect }: EffectChipRowProps) {
  const effects = useStore(useStores().effects, (state) => state.effects);
  const options = useMemo(
    () => [
      { value: null, label: 'None' },
      ...effects.map(({ id, name }) => ({ value: id, label: name, icon: getEffectIcon(id) })),
    ],
    [effects],
  );
  return (
    <ChipRow label="Effect" options={options} selectedValue={selectedId} onSelect={onSelect} />
  );
}
