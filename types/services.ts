import type { ComponentType } from 'react';

import type { HealthStore } from './deviceSource';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { ReminderScheduler } from './reminders';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(message: string): void;
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

/** Each subscription returns the function that ends it. */
export interface DeviceEvents {
  subscribeToForeground(listener: () => void): () => void;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

/** A dialog that is open while it is mounted. Dates are in the phone's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** What storage, sync and the stores need. None of it depends on React. */
export interface DataServices {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  deviceEvents: DeviceEvents;
  /** The phone's model, by which its user tells it from their other phones. */
  deviceName: string | null;
  createUuid(): string;
  /** The phone's clock, in epoch milliseconds. */
  getTime(): number;
}

/** Everything that the app takes from the platform. The entry point supplies it. */
export interface Services extends DataServices {
  DatePicker: ComponentType<DatePickerProps>;
  documents: DocumentService;
  healthStore: HealthStore;
  location: LocationService;
  reminders: ReminderScheduler;
  /** Overrides the color scheme of native dialogs and system bars; `unspecified` follows the phone. */
  setNativeColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}
