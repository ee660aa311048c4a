import { randomUUID } from 'node:crypto';

import { Emitter } from '@/stores/emitter';
import type { DataServices, Socket, TokenStore } from '@/types/services';

import { MemoryKeyValueStore } from './memoryKeyValueStore';

/** How a phone reaches a server. `MemoryBackend` is one. */
export type Transport = Pick<DataServices, 'apiUrl' | 'fetch' | 'openSocket'>;

function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** A phone's storage, connection and events. New stores over the same `services` are a restart. */
export class MemoryPhone {
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly services: DataServices;
  private isOnline = true;
  private readonly sockets = new Set<Socket>();
  private readonly foregroundEvents = new Emitter<void>();
  private readonly connectivityEvents = new Emitter<boolean>();

  constructor(transport: Transport, getTime: () => number = () => Date.now()) {
    this.services = {
      apiUrl: transport.apiUrl,
      fetch: (request) =>
        this.isOnline
          ? transport.fetch(request)
          : Promise.reject(new TypeError('Network request failed')),
      openSocket: (url, listener) => {
        const socket = transport.openSocket(url, listener);
        if (this.isOnline) this.sockets.add(socket);
        else socket.close();
        return socket;
      },
      keyValueStore: this.keyValueStore,
      tokenStore: createMemoryTokenStore(),
      deviceEvents: {
        subscribeToForeground: (listener) => this.foregroundEvents.subscribe(listener),
        subscribeToConnectivity: (listener) => this.connectivityEvents.subscribe(listener),
      },
      deviceName: 'Pixel 8',
      createUuid: () => randomUUID(),
      getTime,
    };
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      for (const socket of this.sockets) socket.close();
      this.sockets.clear();
    }
    this.connectivityEvents.emit(isOnline);
  }

  enterForeground(): void {
    this.foregroundEvents.emit();
  }
}
