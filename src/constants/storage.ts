/** The size of AsyncStorage's database on Android, which is 6 MB unless the build raises it. */
export const STORAGE_CAPACITY_MB = 50;

/** Android writes a larger AsyncStorage row without an error, but cannot read it back. */
export const MAX_STORAGE_ROW_BYTES = 2_000_000;
