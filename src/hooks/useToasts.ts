import type { ToastState } from '@/stores/toastStore';

import { useStores } from './useStores';

export function useToasts(): Pick<ToastState, 'showToast' | 'showError'> {
  return useStores().toasts.getState();
}
