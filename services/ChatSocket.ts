import type {
  ClientEvent,
  ErrorEvent,
  MessageAckEvent,
  MessageSendEvent,
  ServerEvent,
} from '@/store/api/generated';

const SUBPROTOCOL = 'kurinji';
export const PING_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 10_000;
export const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 30_000;

type Reply = MessageAckEvent | ErrorEvent;
type Timer = ReturnType<typeof setTimeout>;

interface ChatSocketOptions {
  url: string;
  getAccessToken(): Promise<string | undefined>;
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onDisconnect(): void;
}

/** The app's one WebSocket. Between start and stop it reconnects by itself and detects a dead connection. */
export class ChatSocket {
  private socket: WebSocket | null = null;
  private isStarted = false;
  private failureCount = 0;
  private pendingSend: { clientId: string; resolve(reply: Reply | null): void } | null = null;
  private reconnectTimer?: Timer;
  private pingTimer?: Timer;
  private replyTimer?: Timer;

  constructor(private readonly options: ChatSocketOptions) {}

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.checkConnection();
  }

  stop(): void {
    this.isStarted = false;
    this.closeSocket();
  }

  /** Pings an open socket, and connects a closed one without waiting for the backoff. */
  checkConnection(): void {
    this.failureCount = 0;
    if (this.socket) this.sendExpectingReply({ type: 'ping' });
    else void this.connect();
  }

  /** Returns whether the socket was open. */
  sendEvent(event: ClientEvent): boolean {
    if (this.socket?.readyState !== WebSocket.OPEN) return false;
    this.socket.send(JSON.stringify(event));
    return true;
  }

  /** Resolves to the server's reply, or null when the connection ends first. Await each call before the next. */
  sendMessage(event: MessageSendEvent): Promise<Reply | null> {
    return new Promise((resolve) => {
      this.pendingSend = { clientId: event.clientId, resolve };
      if (!this.sendExpectingReply(event)) this.resolvePendingSend(null);
    });
  }

  private async connect(): Promise<void> {
    if (!this.isStarted) return;
    const accessToken = await this.options.getAccessToken();
    if (!this.isStarted || this.socket) return;
    if (!accessToken) return this.scheduleReconnect();

    this.socket = new WebSocket(this.options.url, [SUBPROTOCOL, accessToken]);
    this.startReplyTimer();
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data as string) as ServerEvent);
    this.socket.onclose = () => this.scheduleReconnect();
  }

  private handleOpen(): void {
    this.failureCount = 0;
    this.stopReplyTimer();
    this.pingTimer = setInterval(() => this.sendExpectingReply({ type: 'ping' }), PING_INTERVAL_MS);
    this.options.onOpen();
  }

  private handleEvent(event: ServerEvent): void {
    const isReply = event.type === 'message.ack' || event.type === 'error';
    if (isReply && event.clientId === this.pendingSend?.clientId) this.resolvePendingSend(event);
    // Any event answers a ping, but a send that waited for ever would hold up the outbox.
    if (!this.pendingSend) this.stopReplyTimer();
    this.options.onEvent(event);
  }

  private sendExpectingReply(event: ClientEvent): boolean {
    const isSent = this.sendEvent(event);
    if (isSent) this.startReplyTimer();
    return isSent;
  }

  // A connection that the network has dropped can stay open for minutes without an error.
  private startReplyTimer(): void {
    this.replyTimer ??= setTimeout(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  private stopReplyTimer(): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // The jitter spreads out the reconnections after a server restart.
    this.reconnectTimer = setTimeout(() => void this.connect(), delayMs * (0.5 + Math.random() / 2));
    this.options.onDisconnect();
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.pingTimer);
    this.stopReplyTimer();
    this.resolvePendingSend(null);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private resolvePendingSend(reply: Reply | null): void {
    this.pendingSend?.resolve(reply);
    this.pendingSend = null;
  }
}
