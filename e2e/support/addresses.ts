/** With E2E_USE_DEV_SERVERS=1 the tests use a running `npm run dev` and start no server. */
export const usesRunningServers = process.env.E2E_USE_DEV_SERVERS === "1";

/** Moves both ports, so that the phone benchmark can run beside the tests. */
const portOffset = Number(process.env.E2E_PORT_OFFSET ?? 0);

export const API_PORT = (usesRunningServers ? 8000 : 8100) + portOffset;
export const APP_PORT = (usesRunningServers ? 8081 : 8181) + portOffset;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
