import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Asks the system not to suspend the app. Does nothing while an earlier request is in force. */
  beginTask(): void;
  endTask(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBackgroundTask');
