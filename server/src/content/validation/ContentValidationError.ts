const MAX_LISTED_PROBLEM_COUNT = 20;

/** The message holds indexes and counts only, so it is safe to log and can be sent back to a model. */
export class ContentValidationError extends Error {
  override name = 'ContentValidationError';

  constructor(problems: string[]) {
    super(problems.slice(0, MAX_LISTED_PROBLEM_COUNT).join('; '));
  }
}

export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) throw new ContentValidationError(problems);
}
