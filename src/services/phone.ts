import type { ComponentType } from 'react';

/** What the app needs of the phone. An entry point hands each one in. */

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The kind of link the phone has. A link does not promise internet behind it. */
export type NetworkLink = 'wifi' | 'other' | 'none';

export interface Connectivity {
  /** Reports the current link, then every change. */
  watch(handler: (link: NetworkLink) => void): Unsubscribe;
}

export interface AppPresence {
  /** Reports each move to the foreground (true) or background (false). */
  watch(handler: (inForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Reports the link that launched the app, if any, then every later one. */
  watch(handler: (url: string) => void): Unsubscribe;
  /** Rejects when no app on the phone can open it. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** `askable` until the system will no longer show its own prompt. */
export type PermissionState = 'granted' | 'askable' | 'denied';

export interface NotificationPermission {
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  /** A local address that `fetch` and `Image` can both read. */
  uri: string;
  sizeBytes: number;
}

export type PhotoPick =
  | { outcome: 'picked'; photos: PickedPhoto[] }
  | { outcome: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Gives JPEG, PNG or WebP, scaled down to `maxPixels` on the longer side. */
  pick(
    source: PhotoSource,
    limits: { maxCount: number; maxPixels: number },
  ): Promise<PhotoPick>;
}

export interface MapPinProps {
  pin: { lat: number; lng: number } | null;
  /** Absent when the map is only looked at. */
  onChange?(pin: { lat: number; lng: number }): void;
  label: string;
  dark: boolean;
}

/** Mounted while the subscriber chooses. Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  value: string;
  min: string;
  max: string;
  language: 'id' | 'en';
  dark: boolean;
  onPick(day: string): void;
  onDismiss(): void;
}

export interface DayPicker {
  /** `dialog` draws its own window; `inline` is put in one of our sheets. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DayPickerProps>;
}

export interface Phone {
  platform: 'android' | 'ios' | 'web';
  /** The model, such as "Samsung SM-A155F", for the list of signed-in phones. */
  deviceName(): string;
  storage: KeyValueStore;
  keychain: KeyValueStore;
  connectivity: Connectivity;
  presence: AppPresence;
  links: Links;
  notificationPermission: NotificationPermission;
  photoPicker: PhotoPicker;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  /** Null where a map cannot be shown: Android without an API key. */
  MapPin: ComponentType<MapPinProps> | null;
  dayPicker: DayPicker;
}
