export type DocumentFailure = 'corrupt' | 'newerFormat' | 'tooLarge';

/** A backup document that cannot be restored or uploaded. */
export class DocumentError extends Error {
  constructor(
    readonly failure: DocumentFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Classifies an error from gzip, UTF-8, JSON or schema parsing as `corrupt`. */
export function toDocumentError(error: unknown): DocumentError {
  return error instanceof DocumentError ? error : new DocumentError('corrupt', String(error));
}
