import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface NativePushMessage {
  id: string;
  title: string;
  body: string;
  url: string;
}

export interface Spec extends TurboModule {
  /**
   * iOS: registers with APNs and resolves its token, or rejects if registration fails.
   * Android: resolves a random secret that lasts until `stopPolling`. Both are hexadecimal.
   */
  getDeviceToken(): Promise<string>;
  /** Android: fetches `{apiUrl}/devices/pushes` about every 15 minutes. No-op on iOS. */
  startPolling(apiUrl: string): void;
  /** Android: cancels polling and discards the device token. No-op on iOS. */
  stopPolling(): void;
  /** Android: fetches once; rejects if the request fails. No-op on iOS or before `startPolling`. */
  pollNow(): Promise<void>;
  /** Emits each new push that arrives while JavaScript is running. */
  readonly onMessage: CodegenTypes.EventEmitter<NativePushMessage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidestagePush');
