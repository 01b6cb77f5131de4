/** The server could not be reached or did not answer in time. The request may still have been applied. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";
}

/** The device's storage rejected a write, so the change was not saved. */
export class StorageError extends Error {
  override readonly name = "StorageError";
}
