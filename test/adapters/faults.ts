import { ERROR_CATALOGUE, type ErrorCode } from '@swathline/domain';
import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../../src/device';
import {
  createJsonResponse,
  type SendRequest,
  type WireRequest,
  type WireResponse,
} from './serverEndpoint';

/** Decides what becomes of one request; `forward` delivers it to the server. */
export type Fault = (
  request: WireRequest,
  forward: SendRequest,
) => Promise<WireResponse>;

export interface FaultScope {
  /** Matches the start of "METHOD /path", for example "POST /sync/push". Every request by default. */
  route?: string;
  /** The number of requests to affect. Unlimited by default. */
  count?: number;
}

export const matchesRoute = (
  request: Pick<WireRequest, 'method' | 'path'>,
  route: string,
) => `${request.method} ${request.path}`.startsWith(route);

export class FaultInjector {
  private readonly rules = new Set<Required<FaultScope> & { fault: Fault }>();

  /** The earliest matching fault handles a request. */
  injectFault(
    fault: Fault,
    { route = '', count = Infinity }: FaultScope = {},
  ): Unsubscribe {
    const rule = { fault, route, count };
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }

  clearFaults(): void {
    this.rules.clear();
  }

  protected applyFaults(
    request: WireRequest,
    forward: SendRequest,
  ): Promise<WireResponse> {
    const rule = [...this.rules].find(
      ({ route, count }) => count > 0 && matchesRoute(request, route),
    );
    if (!rule) {
      return forward(request);
    }
    rule.count -= 1;
    return rule.fault(request, forward);
  }
}

export const dropRequest: Fault = () =>
  Promise.reject(new Error('request dropped'));

/** The server commits, and the device never learns of it. */
export const dropResponse: Fault = async (request, forward) => {
  await forward(request);
  throw new Error('response dropped');
};

/** A captive portal (200) or a proxy's error page. */
export function respondWithHtml(status: number): Fault {
  return async () => ({
    status,
    headers: { 'content-type': 'text/html' },
    body: Buffer.from('<html>Welcome</html>'),
  });
}

export function respondWithError(code: ErrorCode): Fault {
  const [status, message] = ERROR_CATALOGUE[code];
  return async () => createJsonResponse({ code, message }, status);
}

/** Delays requests, or their responses, until `release`. `reached` resolves with the first request that waits. */
export function createGate(stage: 'request' | 'response') {
  let release = noop;
  let reportReached: (request: WireRequest) => void = noop;
  const released = new Promise<void>(resolve => (release = resolve));
  const reached = new Promise<WireRequest>(
    resolve => (reportReached = resolve),
  );
  const fault: Fault = async (request, forward) => {
    const response = stage === 'response' ? await forward(request) : null;
    reportReached(request);
    await released;
    return response ?? forward(request);
  };
  return { fault, reached, release };
}
