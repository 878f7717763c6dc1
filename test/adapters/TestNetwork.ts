import { noop } from 'es-toolkit';
import type { SocketHandlers, Unsubscribe } from '../../src/device';
import { createEmitter } from '../../src/device/createEmitter';
import { FaultInjector, matchesRoute } from './faults';
import type {
  ServerEndpoint,
  WireRequest,
  WireResponse,
} from './serverEndpoint';

/** The link between one device and the server. Offline, it fails every request and closes the socket. */
export class TestNetwork extends FaultInjector {
  isOnline = true;
  /** Every request that the app attempted. */
  readonly requestLog: Pick<WireRequest, 'method' | 'path' | 'query'>[] = [];
  readonly connectivityChanges = createEmitter<boolean>();
  private isSocketBlocked = false;
  private readonly linkChanges = createEmitter<void>();

  constructor(readonly server: ServerEndpoint) {
    super();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.linkChanges.emit();
      this.connectivityChanges.emit(isOnline);
    }
  }

  /** Like a proxy that passes HTTP but no WebSocket. */
  setSocketBlocked(isBlocked: boolean): void {
    this.isSocketBlocked = isBlocked;
    this.linkChanges.emit();
  }

  countRequests(route: string): number {
    return this.requestLog.filter(request => matchesRoute(request, route))
      .length;
  }

  async sendRequest(request: WireRequest): Promise<WireResponse> {
    this.requestLog.push({
      method: request.method,
      path: request.path,
      query: request.query,
    });
    this.assertOnline();
    const response = await this.applyFaults(request, forwarded =>
      this.server.sendRequest(forwarded),
    );
    this.assertOnline();
    return response;
  }

  connectSocket(sessionToken: string, handlers: SocketHandlers): Unsubscribe {
    let closeSocket = noop;
    let isOpen = false;
    const updateSocket = () => {
      if (isOpen === (this.isOnline && !this.isSocketBlocked)) {
        return;
      }
      isOpen = !isOpen;
      if (isOpen) {
        closeSocket = this.server.connectSocket(sessionToken, handlers);
      } else {
        closeSocket();
        handlers.connectionChanged(false);
      }
    };
    const unsubscribe = this.linkChanges.subscribe(updateSocket);
    updateSocket();
    return () => {
      unsubscribe();
      closeSocket();
    };
  }

  private assertOnline(): void {
    if (!this.isOnline) {
      throw new Error('network is offline');
    }
  }
}
