import { sumBy } from "es-toolkit";
import { STORAGE_CAPACITY_MB } from "@/constants/storage";
import type { KeyValueStorage, NetworkMonitor, NetworkStatus } from "@/services/types";

/** Android writes a larger AsyncStorage row without an error, but cannot read it back. */
const MAX_STORAGE_ROW_BYTES = 2_000_000;

/** AsyncStorage as Android implements it: UTF-8 rows, a readable size per row and a total capacity. */
export class AndroidStorage implements KeyValueStorage {
  capacityBytes = STORAGE_CAPACITY_MB * 1024 * 1024;
  rows = new Map<string, Buffer>();

  getUsedBytes() {
    return sumBy([...this.rows.values()], (row) => row.length);
  }

  /** The disk as a later process would find it if this one were killed now. */
  clone() {
    return Object.assign(new AndroidStorage(), {
      capacityBytes: this.capacityBytes,
      rows: new Map(this.rows),
    });
  }

  async getItem(key: string) {
    const row = this.rows.get(key);
    if (row && row.length > MAX_STORAGE_ROW_BYTES) throw new Error("Row too big to fit into CursorWindow");
    return row?.toString() ?? null;
  }

  async setItem(key: string, value: string) {
    const row = Buffer.from(value);
    const usedBytes = this.getUsedBytes() - (this.rows.get(key)?.length ?? 0) + row.length;
    if (usedBytes > this.capacityBytes) throw new Error("database or disk is full");
    this.rows.set(key, row);
  }

  async removeItem(key: string) {
    this.rows.delete(key);
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }
}

export class ManualNetworkMonitor implements NetworkMonitor {
  private status: NetworkStatus = "online";
  private readonly listeners = new Set<(status: NetworkStatus) => void>();

  setStatus(status: NetworkStatus) {
    this.status = status;
    this.listeners.forEach((listener) => listener(status));
  }

  subscribe(listener: (status: NetworkStatus) => void) {
    this.listeners.add(listener);
    listener(this.status);
    return () => void this.listeners.delete(listener);
  }
}
