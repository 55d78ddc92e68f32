import type { ClientEvent, ErrorCode, Message, MessageSendEvent, ServerEvent } from '@/store/api/generated';

/** The app's end of a connection. */
class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readyState: number = FakeWebSocket.CONNECTING;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  readonly createdAtMs = Date.now();

  constructor(
    private readonly server: FakeSocketServer,
    readonly url: string,
    readonly protocols: string[],
  ) {
    server.acceptConnection(this);
  }

  send(data: string): void {
    this.server.receiveEvent(JSON.parse(data) as ClientEvent);
  }

  close(): void {
    this.readyState = FakeWebSocket.CLOSED;
    this.onclose?.();
  }
}

/** The chat server. It answers pings, stores each message once by client id, and replays the events of a test. */
export class FakeSocketServer {
  /** 'silent' is a dead connection: it stays open, and nothing arrives in either direction. */
  state: 'up' | 'down' | 'silent' = 'up';
  isDroppingAcks = false;
  hasMissedMessages = false;
  refusalCode?: ErrorCode;
  readonly connections: FakeWebSocket[] = [];
  readonly receivedEvents: ClientEvent[] = [];
  /** Every stored message, oldest first. */
  readonly messages: Message[] = [];

  readonly WebSocket = Object.assign(FakeWebSocket.bind(null, this), { OPEN: FakeWebSocket.OPEN });

  listOpenConnections(): FakeWebSocket[] {
    return this.connections.filter(({ readyState }) => readyState === FakeWebSocket.OPEN);
  }

  listMessageBodies(): string[] {
    return this.messages.map(({ body }) => body);
  }

  replayEvents(...events: ServerEvent[]): void {
    for (const event of events) {
      this.listOpenConnections().forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) }));
    }
  }

  closeConnections(): void {
    this.listOpenConnections().forEach((socket) => socket.close());
  }

  acceptConnection(socket: FakeWebSocket): void {
    this.connections.push(socket);
    setTimeout(() => {
      if (socket.readyState === FakeWebSocket.CLOSED || this.state === 'silent') return;
      if (this.state === 'down') return socket.close();
      socket.readyState = FakeWebSocket.OPEN;
      socket.onopen?.();
    });
  }

  receiveEvent(event: ClientEvent): void {
    if (this.state !== 'up') return;
    this.receivedEvents.push(event);
    if (event.type === 'ping') this.sendReply({ type: 'pong', hasMissedMessages: this.hasMissedMessages });
    if (event.type === 'message.send') this.receiveMessage(event);
  }

  private receiveMessage({ clientId, conversationId, body }: MessageSendEvent): void {
    if (this.refusalCode) return this.sendReply({ type: 'error', code: this.refusalCode, clientId });

    let message = this.messages.find((stored) => stored.clientId === clientId);
    if (!message) {
      const sequence = this.messages.length + 1;
      const sentAt = new Date().toISOString();
      message = { id: `message-${sequence}`, sequence, sentAt, clientId, conversationId, body, isOwn: true };
      this.messages.push(message);
    }
    const { id, sequence, sentAt } = message;
    if (!this.isDroppingAcks) this.sendReply({ type: 'message.ack', clientId, id, sequence, sentAt });
  }

  private sendReply(event: ServerEvent): void {
    setTimeout(() => this.replayEvents(event));
  }
}
