import type { ComponentType } from "react";
import type { Position } from "@domain";

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

/** "insecure" means that a server presented a key that matches no pin. */
export type NetworkStatus = "online" | "offline" | "insecure";

export interface NetworkMonitor {
  /** Calls `listener` with the current status, then on every change. A status may be repeated. */
  subscribe: (listener: (status: NetworkStatus) => void) => Unsubscribe;
}

export interface LocationService {
  /** Asks for foreground permission if the user has not decided yet. */
  requestPermission: () => Promise<boolean>;
  /** Reads a new fix. It has no timeout and may never settle. */
  getPosition: () => Promise<Position>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickCsv: () => Promise<PickedFile | null>;
  shareCsv: (fileName: string, text: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

export interface DatePickerProps {
  mode: "date" | "time";
  /** The picker shows and edits this date's fields in the device's time zone. */
  value: Date;
  title: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export type HapticFeedback = "selection" | "success" | "error";

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  location: LocationService;
  files: FileService;
  crashReporter: CrashReporter;
  /** A modal picker that is open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  playHaptic: (feedback: HapticFeedback) => void;
  generateId: () => string;
}
