import type { ComponentType } from 'react';
import type { Unsubscribe } from '../lib/observable';
import type { ThemePreference } from '../theme/theme';
import type { Billing } from './billing';
import type { DeviceCalendar } from './deviceCalendar';
import type { MediaServices } from './media/mediaServices';
import type { Notifications } from './notifications';
import type { Push } from './push';

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export type SqliteValue = string | number | null;

interface SqliteConnection {
  /** Runs one statement, and returns its rows as arrays of column values. */
  execute: (statement: string, parameters: SqliteValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (name: string) => Promise<SqliteConnection>;
  deleteDatabase: (name: string) => Promise<void>;
}

export interface DeviceLocale {
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  title: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. An entry point chooses the implementations. */
export interface Services extends MediaServices {
  apiUrl: string;
  /** Streams response bodies. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  getCurrentTime: () => Date;
  /** Returns a random UUID. */
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  isScreenReaderEnabled: () => Promise<boolean>;
  openSystemSettings: () => void;
  /** Makes the keyboard and system dialogs follow the app's theme. */
  setSystemColorScheme: (preference: ThemePreference) => void;
  playHaptic: (kind: 'selection' | 'success' | 'error') => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sqlite: Sqlite;
  secureStore: SecureStore;
  connectivity: Connectivity;
  notifications: Notifications;
  deviceCalendar: DeviceCalendar;
  billing: Billing;
  push: Push;
}
