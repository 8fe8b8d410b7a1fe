import { createStore, type StoreApi } from 'zustand/vanilla';

import { openDatabase } from '@/database/database';
import { filterQueue } from '@/domain/queue';
import { createTrackFiles } from '@/features/trackFiles/trackFiles';
import { createPlayer, type Player } from '@/player/player';
import type { Services } from '@/services/services';

import { loadEffectStore } from './effectStore';
import { createImportStore, type ImportStore } from './importStore';
import { loadLibraryStore } from './libraryStore';
import { createPlayerActions, type PlayerActions } from './playerActions';
import { loadSegmentStore } from './segmentStore';
import { loadSettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { createToastStore } from './toastStore';
import { createTrackCatalog, type CatalogStores } from './trackCatalog';

/** The library and the player, on which the stores of the other features build. */
export interface CoreStores extends StoreContext, CatalogStores {
  imports: ImportStore;
  connectivity: StoreApi<{ isOnline: boolean }>;
  player: Player;
  playerActions: PlayerActions;
}

function connectPlayer({ player, library, effects, segments, settings, ...context }: CoreStores) {
  const { showError } = context.toasts.getState();
  player.onError(showError);
  effects.subscribe(player.synchronizeEngine);
  segments.subscribe(player.synchronizeEngine);
  library.subscribe(({ tracksById }, previousState) => {
    if (tracksById.size < previousState.tracksById.size) {
      player
        .updateQueue((queue) => filterQueue(queue, (id) => tracksById.has(id)))
        .catch(showError);
    } else {
      player.synchronizeEngine();
    }
  });

  const applyCrossfade = () =>
    context.services.audioEngine.setCrossfade(settings.getState().crossfadeMs);
  applyCrossfade();
  settings.subscribe(applyCrossfade);
}

export async function loadCoreStores(services: Services): Promise<CoreStores> {
  const context: StoreContext = {
    services,
    database: await openDatabase(services.sqlite),
    trackFiles: createTrackFiles(services),
    toasts: createToastStore(),
  };
  const settings = await loadSettingsStore(context);
  const [library, effects, segments] = await Promise.all([
    loadLibraryStore(context, settings),
    loadEffectStore(context),
    loadSegmentStore(context),
  ]);
  const catalogStores = { library, effects, segments, settings };
  const player = createPlayer(services.audioEngine, createTrackCatalog(catalogStores));
  const connectivity = createStore(() => ({ isOnline: true }));
  services.connectivity.onChange((isOnline) => connectivity.setState({ isOnline }));

  const stores: CoreStores = {
    ...context,
    ...catalogStores,
    imports: createImportStore(context, library),
    connectivity,
    player,
    playerActions: createPlayerActions(player, catalogStores),
  };
  connectPlayer(stores);
  return stores;
}
