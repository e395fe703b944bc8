import { type BackoffPolicy, computeJitteredRetryDelay } from "@/lib/sync/backoff";

export const PING_INTERVAL_MS = 25_000;
export const RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 1_000, maxDelayMs: 30_000 };

export interface UpdatesSocketOptions {
  apiUrl: string;
  getAccessToken: () => Promise<string>;
  onHazardsChange: () => void;
  onNotificationsChange: () => void;
}

/** Keeps one socket open until `stop`. Messages carry no data: they only say what to refetch. */
export class UpdatesSocket {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: UpdatesSocketOptions) {}

  start(): void {
    this.stop();
    const socket = new WebSocket(`${this.options.apiUrl.replace(/^http/, "ws")}/updates`);
    socket.onopen = () => void this.authenticate(socket);
    socket.onmessage = (event) => this.handleMessage(String(event.data));
    socket.onclose = () => this.scheduleReconnect();
    this.socket = socket;
    this.expectReply();
  }

  stop(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private async authenticate(socket: WebSocket): Promise<void> {
    try {
      const accessToken = await this.options.getAccessToken();
      if (this.socket === socket)
        socket.send(JSON.stringify({ type: "authenticate", accessToken }));
    } catch {
      if (this.socket === socket) this.scheduleReconnect();
    }
  }

  private handleMessage(text: string): void {
    const { type } = JSON.parse(text) as { type: string };
    if (type === "ready") this.failureCount = 0;
    // Anything may have changed while there was no socket.
    if (type === "ready" || type === "hazards_changed") this.options.onHazardsChange();
    if (type === "ready" || type === "notifications_changed") this.options.onNotificationsChange();
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
  }

  private sendPing(): void {
    this.socket?.send(JSON.stringify({ type: "ping" }));
    this.expectReply();
  }

  /** A connection that a NAT or proxy dropped never fires `close`; it only stays silent. */
  private expectReply(): void {
    this.setTimer(() => this.scheduleReconnect(), PING_INTERVAL_MS);
  }

  private scheduleReconnect(): void {
    this.stop();
    this.failureCount += 1;
    const delayMs = computeJitteredRetryDelay(this.failureCount, RECONNECT_BACKOFF);
    this.setTimer(() => this.start(), delayMs);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
