/** The size of AsyncStorage's database on Android, which is 6 MB unless the build raises it. */
export const STORAGE_CAPACITY_MB = 50;
