import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useStore } from 'zustand';

import { useMiniPlayerSpace } from '@/components/MiniPlayer';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Card, Divider, Section } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenContent } from '@/components/ui/Screen';
import type { Effect } from '@/domain/effect';
import { useStores } from '@/hooks/useStores';
import { useToasts } from '@/hooks/useToasts';
import { useCurrentTrack, useEffectById } from '@/hooks/useTrack';

import { EffectNameDialog } from '../EffectNameDialog';
import { ListenPrompt } from '../ListenPrompt';
import { useEffectPreview } from '../usePreview';
import { EffectRow } from './EffectRow';
import { useEffectActions, type OpenEffect } from './useEffectActions';

export function TemplatesTab({ onOpenEffect }: { onOpenEffect: OpenEffect }) {
  const stores = useStores();
  const { showError } = useToasts();
  const { effects, updateEffect } = useStore(stores.effects);
  const track = useCurrentTrack();
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const [menu, setMenu] = useState<{ effect: Effect; isOpen: boolean } | null>(null);
  const [renamedEffect, setRenamedEffect] = useState<Effect | null>(null);
  const listActions = useEffectActions(onOpenEffect, setRenamedEffect);
  const customEffects = effects.filter(({ isTemplate }) => !isTemplate);
  useEffectPreview(useEffectById(previewedId));

  function togglePreview({ id }: Effect) {
    if (id === previewedId) {
      setPreviewedId(null);
    } else {
      setPreviewedId(id);
      stores.player.startPlayback().catch(showError);
    }
  }

  function renderRow(effect: Effect, index: number) {
    return (
      <Fragment key={effect.id}>
        {index > 0 && <Divider />}
        <EffectRow
          effect={effect}
          isPreviewed={effect.id === previewedId}
          isInUse={effect.id === track?.activeEffectId}
          actions={listActions(effect)}
          onPress={() => togglePreview(effect)}
          onOpenMenu={() => setMenu({ effect, isOpen: true })}
        />
      </Fragment>
    );
  }

  return (
    <ScreenContent bottomSpace={useMiniPlayerSpace()}>
      <ListenPrompt />
      <Section label="Your effects">
        <Card>
          {customEffects.map(renderRow)}
          {customEffects.length > 0 && <Divider />}
          <ListRow
            title="New effect"
            titleColor="accentText"
            subtitle={
              customEffects.length === 0 ? 'Start fresh, or duplicate a template' : undefined
            }
            leading={<IconTile icon={Plus} size={36} />}
            onPress={() => onOpenEffect(async () => null).catch(showError)}
          />
        </Card>
      </Section>
      <Section label="Featured · tap to preview">
        <Card>{effects.filter(({ isTemplate }) => isTemplate).map(renderRow)}</Card>
      </Section>
      {menu && (
        <ActionMenu
          title={menu.effect.name}
          actions={listActions(menu.effect)}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
      {renamedEffect && (
        <EffectNameDialog
          title="Rename effect"
          effect={renamedEffect}
          onSave={async (name) => {
            await updateEffect(renamedEffect.id, name, renamedEffect);
          }}
          onClosed={() => setRenamedEffect(null)}
        />
      )}
    </ScreenContent>
  );
}
