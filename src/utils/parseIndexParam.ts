const NON_NEGATIVE_INTEGER = /^\d+$/;

/** Returns undefined for a route parameter that is absent or not a non-negative integer. */
export function parseIndexParam(value: string | undefined): number | undefined {
  return value !== undefined && NON_NEGATIVE_INTEGER.test(value) ? Number(value) : undefined;
}
