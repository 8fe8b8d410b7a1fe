import type { Subscribe } from '@/services/subscription';

export interface Connectivity {
  /** Reports the current state soon after subscribing, then every change. True means online. */
  onChange: Subscribe<boolean>;
}
