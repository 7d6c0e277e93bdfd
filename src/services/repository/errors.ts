/** A read or write failed. A failed write has been rolled back. */
export class StorageError extends Error {
  override name = 'StorageError';
}

/** The database has a schema version above the latest migration. It has not been modified. */
export class NewerDatabaseError extends StorageError {
  override name = 'NewerDatabaseError';
}

/** Another workspace has the same name after case and Unicode folding. */
export class DuplicateNameError extends Error {
  override name = 'DuplicateNameError';
}

/** A record breaks a rule of the data model, such as a reference to a missing workspace. */
export class InvalidRecordError extends StorageError {
  override name = 'InvalidRecordError';
}
