export const E2E_API_PORT = 4100;
export const E2E_PREVIEW_PORT = 8100;

/** Set E2E_PREVIEW_URL and E2E_API_URL to run the specs against servers that are already running. */
export const usesRunningServers = process.env.E2E_PREVIEW_URL !== undefined;
export const previewUrl = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${E2E_PREVIEW_PORT}`;
export const apiUrl = process.env.E2E_API_URL ?? `http://127.0.0.1:${E2E_API_PORT}`;
