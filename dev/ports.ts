export const API_PORT = 4000;
export const PHONE_DEV_SERVER_PORT = 8081;
export const PREVIEW_PORT = 8082;
