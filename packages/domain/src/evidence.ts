export const MAX_EVIDENCE_BYTES = 10 * 1024 * 1024;
export const MAX_DELIVERY_FILE_COUNT = 5;
/** Applies to the opening of a dispute and to each later statement. */
export const MAX_DISPUTE_FILE_COUNT = 10;
export const EVIDENCE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'] as const;
/** The server deletes an uploaded file that no statement cites after this many days. */
export const UNCITED_RETENTION_DAYS = 1;
