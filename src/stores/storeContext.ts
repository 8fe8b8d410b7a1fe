import type { Database } from '@/database/database';
import type { TrackFiles } from '@/features/trackFiles/trackFiles';
import type { Services } from '@/services/services';

import type { ToastStore } from './toastStore';

/** What every store is created from. */
export interface StoreContext {
  services: Services;
  database: Database;
  trackFiles: TrackFiles;
  toasts: ToastStore;
}
