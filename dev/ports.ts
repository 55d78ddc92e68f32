export const DEVELOPMENT_API_PORT = 8080;
export const E2E_API_PORT = 8090;
export const E2E_WEB_PORT = 8091;
