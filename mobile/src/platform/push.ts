export type PushPermission = "granted" | "denied" | "undetermined";

export interface DeviceToken {
  token: string;
  platform: "ios" | "android";
}

export interface PushChannel {
  id: string;
  name: string;
  isUrgent: boolean;
}

export interface PushService {
  /** Creates or renames the Android channels. Call it before `requestPermission`. */
  configureChannels(channels: PushChannel[]): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Rejects when the device cannot reach its push network. */
  getDeviceToken(): Promise<DeviceToken>;
  subscribeToTokenChanges(listener: (deviceToken: DeviceToken) => void): () => void;
  /** Calls `listener` once per tap, including the tap that launched the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and invalidates the token. Android rejects when offline. */
  unregisterDevice(): Promise<void>;
}
