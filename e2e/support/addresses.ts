/** With E2E_USE_DEV_SERVERS=1 the tests use a running `npm run dev` and start no server. */
export const usesRunningServers = process.env.E2E_USE_DEV_SERVERS === "1";

export const API_PORT = usesRunningServers ? 8000 : 8100;
export const APP_PORT = usesRunningServers ? 8081 : 8181;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
