/** The message holds indexes and counts only, so it is safe to log and can be sent back to a model. */
export class ContentValidationError extends Error {
  override name = 'ContentValidationError';

  constructor(problems: string[]) {
    super(problems.join('; '));
  }
}
