import type { DataServices, Socket } from '@/types/services';

import { getRetryDelay } from './backoff';

/** Keeps a WebSocket open. Its messages carry no records; each one only prompts a pull. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly services: Pick<DataServices, 'apiUrl' | 'openSocket'>,
    private readonly token: string,
    private readonly onMessage: () => void,
  ) {}

  /** Replaces any open socket, which may have died unnoticed while the app was suspended. */
  connect(): void {
    this.disconnect();
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/sync/live`;
    const socket = this.services.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token: this.token })),
      onMessage: () => {
        if (this.socket !== socket) return;
        this.failureCount = 0;
        this.onMessage();
      },
      onClose: () => {
        if (this.socket !== socket) return;
        this.socket = null;
        this.failureCount += 1;
        this.timer = setTimeout(() => this.connect(), getRetryDelay(this.failureCount));
      },
    });
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }
}
