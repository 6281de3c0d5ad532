import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Replaces the stored snapshot and reloads every widget. Calls are applied in order.
   * Rejects, and keeps the previous snapshot, if `snapshotJson` cannot be stored.
   */
  writeSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidestageWidgets');
