import { RECONNECT_BACKOFF, PING_INTERVAL_MS, UpdatesSocket } from "./updates-socket";

let connections: FakeWebSocket[];

class FakeWebSocket {
  sentMessages: unknown[] = [];
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor(readonly url: string) {
    connections.push(this);
  }

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {}

  receiveMessage(type: string): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

const getAccessToken = jest.fn(async () => "access-token");
const onHazardsChange = jest.fn();
const onNotificationsChange = jest.fn();

async function completeHandshake(): Promise<FakeWebSocket> {
  const connection = connections.at(-1)!;
  connection.onopen?.();
  await jest.advanceTimersByTimeAsync(0);
  connection.receiveMessage("ready");
  return connection;
}

let socket: UpdatesSocket;

beforeEach(() => {
  jest.useFakeTimers();
  connections = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  socket = new UpdatesSocket({
    apiUrl: "https://cordon.test",
    getAccessToken,
    onHazardsChange,
    onNotificationsChange,
  });
  socket.start();
});

afterEach(() => {
  socket.stop();
  jest.useRealTimers();
});

it("sends the token in the first message and not in the URL", async () => {
  const connection = await completeHandshake();

  expect(connection.url).toBe("wss://cordon.test/updates");
  expect(connection.sentMessages).toEqual([{ type: "authenticate", accessToken: "access-token" }]);
});

it("refetches only what a message names", async () => {
  const connection = await completeHandshake();
  jest.clearAllMocks();

  connection.receiveMessage("notifications_changed");

  expect(onNotificationsChange).toHaveBeenCalledTimes(1);
  expect(onHazardsChange).not.toHaveBeenCalled();
});

it("pulls again after every reconnect", async () => {
  (await completeHandshake()).onclose?.();

  jest.advanceTimersByTime(RECONNECT_BACKOFF.initialDelayMs);
  await completeHandshake();

  expect(connections).toHaveLength(2);
  expect(onHazardsChange).toHaveBeenCalledTimes(2);
});

it("replaces a socket that does not answer a ping", async () => {
  await completeHandshake();

  jest.advanceTimersByTime(2 * PING_INTERVAL_MS + RECONNECT_BACKOFF.initialDelayMs);

  expect(connections).toHaveLength(2);
});

it("keeps a socket that answers a ping", async () => {
  const connection = await completeHandshake();
  jest.advanceTimersByTime(PING_INTERVAL_MS);

  connection.receiveMessage("pong");
  jest.advanceTimersByTime(PING_INTERVAL_MS + RECONNECT_BACKOFF.initialDelayMs);

  expect(connections).toHaveLength(1);
});

it("reconnects when the token refresh fails", async () => {
  getAccessToken.mockRejectedValueOnce(new Error("offline"));

  connections[0]?.onopen?.();
  await jest.advanceTimersByTimeAsync(RECONNECT_BACKOFF.initialDelayMs);

  expect(connections).toHaveLength(2);
});

it("does not reconnect after stop", async () => {
  (await completeHandshake()).onclose?.();

  socket.stop();
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});
