/** Interfaces to the device. Each entry point builds one `Services` object for `AppRoot`. */
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { DatabaseDriver, FileStorage, FlagStore, StoragePath } from './storage-types';

export type * from './storage-types';

/** `denied` can still show the system prompt. `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { kind: 'serviceItem'; id: string }
  | { kind: 'serviceList'; coachId: string }
  | { kind: 'walletItem'; id: string };

export interface Notifier extends PermissionGate {
  /** Resolves to the notification id, or to null without permission. */
  schedule(
    itemId: string,
    date: Date,
    title: string,
    details: { body: string; target: NotificationTarget },
  ): Promise<string | null>;
  cancel(ids: string[]): Promise<void>;
  notifyNow(title: string, body: string, target: NotificationTarget): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Also delivers the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface TextRecognizer {
  /** Resolves to the recognized lines joined by `\n`, or to `''` for an image without text. */
  recognizeText(imageUri: string): Promise<string>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera extends PermissionGate {
  View: ComponentType<CameraViewProps>;
}

/** A temporary copy of a file that the user picked. */
export interface PickedFile {
  uri: string;
  name: string | null;
  mime: string | null;
}

export interface Pickers {
  /** Resolves to `[]` on cancel, and to `'denied'` where the system refuses library access. */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickedFile[] | 'denied'>;
  /** Offers every file type, so the caller validates the content. Resolves to `[]` on cancel. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}

export interface ImageEncoder {
  /**
   * Re-encodes an image as an upright JPEG without metadata, scaled down to at most `maxPixelCount`.
   * Resolves to the URI of a temporary file, and rejects when the image cannot be decoded.
   */
  encodeJpeg(uri: string, options: { maxPixelCount: number; quality: number }): Promise<string>;
}

export interface Sharing {
  /** Opens the share sheet under the file's own name. Also resolves when the user cancels. */
  shareFile(path: StoragePath, mime: string): Promise<void>;
  /** Opens a document in the system viewer. */
  viewFile(path: StoragePath, mime: string): Promise<void>;
}

export interface Printer {
  /** Typesets `html` on pages of the given size in points, and writes the PDF to `path`. */
  printToPdf(
    html: string,
    path: StoragePath,
    page: { width: number; height: number },
  ): Promise<void>;
}

/** Mounted while the user picks a date. It presents itself and calls exactly one callback. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface DeviceLock {
  /** Resolves to true after a successful unlock, and at once on a phone without a screen lock. */
  requestUnlock(promptMessage: string): Promise<boolean>;
  /** Keeps the window out of the system's snapshots while at least one `key` protects it. */
  setScreenProtected(key: string, isProtected: boolean): Promise<void>;
}

export interface Cryptography {
  createId(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Resolves to the lowercase hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** AES-256-GCM. The result is the 12-byte nonce, the ciphertext and the 16-byte tag. */
  encrypt(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `key` is incorrect or `sealed` was modified. */
  decrypt(key: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Region {
  /** BCP 47 tag for number and date formats, such as `en-US`. */
  locale: string;
  /** ISO 3166 code, such as `US`. */
  countryCode: string | null;
  /** ISO 4217 code, such as `USD`. */
  currency: string | null;
}

export interface Services {
  database: DatabaseDriver;
  files: FileStorage;
  flags: FlagStore;
  notifier: Notifier;
  textRecognizer: TextRecognizer;
  camera: Camera;
  pickers: Pickers;
  imageEncoder: ImageEncoder;
  sharing: Sharing;
  printer: Printer;
  DatePicker: ComponentType<DatePickerProps>;
  deviceLock: DeviceLock;
  crypto: Cryptography;
  haptics: Haptics;
  links: Links;
  clock: { getNow(): Date };
  logger: { logError(message: string, error: unknown): void };
  splashScreen: { hide(): void };
  region: Region;
  appVersion: string;
}
