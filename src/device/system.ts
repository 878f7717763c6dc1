import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Device time, which can be wrong. */
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  osVersion: string;
  appVersion: string;
  /** BCP 47 tag; decides the decimal separator of typed numbers. */
  locale: string;
}

/** Receives unexpected errors that have no caller to reject to. */
export interface ErrorLog {
  logError(message: string, cause: unknown): void;
}

export type PhotoPickResult =
  /** Temporary JPEG or PNG files of at most 2048 px; copy them before use. */
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
}

export interface PickedDocument {
  /** Accepted by FileStorage.copyFromUri. */
  uri: string;
  fileName: string;
  byteLength: number | null;
}

export interface DocumentPicker {
  /** Resolves null when cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** Wall-clock text without a time zone: YYYY-MM-DD or HH:mm, by `mode`. */
  value: string;
  isDark: boolean;
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

export interface LinkHandler {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  /** The swathline:// link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface ShareSheet {
  /** `path` is a FileStorage path whose last segment is the shared file's name. A cancel resolves. */
  shareFile(file: { path: string; contentType: string }): Promise<void>;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface Haptics {
  playFeedback(kind: 'tap' | 'toggle' | 'success' | 'warning'): void;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** A swathline:// link; a tap delivers it through LinkHandler. */
  url: string;
}

export interface LocalNotifier {
  showNotification(notification: LocalNotification): Promise<void>;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}
