import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { noop, pull } from 'es-toolkit';
import { authenticateToken } from '../../../server/src/services/sessions';
import {
  createJsonResponse,
  type ServerEndpoint,
  type WireRequest,
  type WireResponse,
} from '../../adapters';
import type { EventLog } from '../EventLog';
import { injectRequest } from './injectRequest';
import type { SeededRandom } from './SeededRandom';
import type { SimulationServer } from './SimulationServer';

const MAX_DELIVERIES_PER_DRAIN = 2000;

interface Message {
  deviceName: string;
  request: WireRequest;
  /** Set on the way back. */
  response?: WireResponse;
  dueStepIndex: number;
  resolve(response: WireResponse): void;
  reject(error: Error): void;
}

/** A pull that waits covers more changes, which leaves more of a seed's time for writes. */
const getDeliveryWeight = ({ request, response }: Message) =>
  request.method === 'GET' && !response ? 1 : 3;

/**
 * Holds every request and response, and delivers them one at a time in a seeded order. App code
 * runs on microtasks and scripted timers only, so between two deliveries no device is running.
 */
export class SimulatedNetwork {
  stepIndex = 0;
  /** The probability of each kind of fault, per message. */
  faultProbability = 0;
  isServerDown = false;
  onExchange: (request: WireRequest, response: WireResponse) => void = noop;
  private readonly messages: Message[] = [];

  constructor(
    private readonly server: SimulationServer,
    private readonly random: SeededRandom,
    private readonly log: EventLog,
  ) {
    server.sockets.shouldDropEvent = () =>
      this.drawFault('dropped socket event');
  }

  createEndpoint(deviceName: string): ServerEndpoint {
    return {
      apiBaseUrl: this.server.context.config.publicUrl,
      connectSocket: (token, handlers) =>
        this.server.sockets.connectSocket(token, handlers),
      sendRequest: request =>
        new Promise((resolve, reject) => {
          // The tile catalog request is never answered, so only sync can notice that a session has ended.
          if (request.path.startsWith('/tiles')) {
            return;
          }
          this.messages.push({
            deviceName,
            request,
            dueStepIndex: 0,
            resolve,
            reject,
          });
        }),
    };
  }

  /** Without `maxCount`, continues until no message is due. */
  async deliverMessages(maxCount = Infinity): Promise<void> {
    const { context, sockets } = this.server;
    for (let count = 0; count < maxCount; count++) {
      await flushMicrotasks();
      if (!this.isServerDown) {
        await sockets.completeHandshakes(token =>
          authenticateToken(context.database, token),
        );
        await flushMicrotasks();
      }
      const message = this.random.drawWeightedItem(
        this.listDueMessages(),
        getDeliveryWeight,
      );
      if (!message) {
        return;
      }
      if (count === MAX_DELIVERIES_PER_DRAIN) {
        throw new Error(`request loop: ${count} deliveries without a pause`);
      }
      this.takeMessage(message);
      await (message.response
        ? this.deliverResponse(message, message.response)
        : this.deliverRequest(message));
    }
    await flushMicrotasks();
  }

  /** The device stores these responses concurrently with each other and with a use case that has just begun. */
  deliverResponsesAtOnce(deviceName: string): void {
    for (const message of this.listDueMessages()) {
      if (message.deviceName === deviceName && message.response) {
        this.log.countEvent('fault', 'response during a use case', deviceName);
        this.takeMessage(message);
        this.deliverResponse(message, message.response);
      }
    }
  }

  private listDueMessages(): Message[] {
    return this.messages.filter(
      message => message.dueStepIndex <= this.stepIndex,
    );
  }

  private takeMessage(message: Message): void {
    const oldest = this.messages.find(
      other =>
        other.deviceName === message.deviceName &&
        !other.response === !message.response,
    );
    if (oldest !== message) {
      const direction = message.response ? 'response' : 'request';
      this.log.countEvent(
        'fault',
        `reordered ${direction}`,
        message.deviceName,
      );
    }
    pull(this.messages, [message]);
  }

  private async deliverRequest(message: Message): Promise<void> {
    const { deviceName, request } = message;
    if (this.isServerDown || this.drawFault('dropped request', message)) {
      return message.reject(new Error('request dropped'));
    }
    if (this.drawFault('delayed request', message)) {
      return this.delayMessage(message);
    }
    if (this.drawFault('repeated request', message)) {
      this.delayMessage({ ...message, resolve: noop, reject: noop });
    }
    const response = await injectRequest(
      this.server.app,
      this.truncateAbortedUpload(message),
    );
    const route = request.path.replace(/[\da-f-]{36}/, ':id');
    this.log.countEvent(
      'request',
      `${request.method} ${route} ${response.status}`,
      deviceName,
    );
    this.onExchange(request, response);
    this.messages.push({ ...message, response });
  }

  private deliverResponse(message: Message, response: WireResponse): void {
    if (this.drawFault('dropped response', message)) {
      message.reject(new Error('response dropped'));
    } else if (this.drawFault('delayed response', message)) {
      this.delayMessage(message);
    } else if (
      message.request.method !== 'GET' &&
      response.status === 200 &&
      this.drawFault('500 after the commit', message)
    ) {
      message.resolve(
        createJsonResponse({ code: 'internal_error', message: '' }, 500),
      );
    } else {
      this.log.lines.push(
        `response: ${message.deviceName} ${message.request.path}`,
      );
      message.resolve(response);
    }
  }

  private truncateAbortedUpload({ deviceName, request }: Message): WireRequest {
    const { body, signal } = request;
    if (
      body &&
      signal.aborted &&
      isUpload(request) &&
      this.random.drawBoolean()
    ) {
      this.log.countEvent('fault', 'truncated upload', deviceName);
      return { ...request, body: body.subarray(0, body.length / 2) };
    }
    return request;
  }

  private delayMessage(message: Message): void {
    const dueStepIndex = this.stepIndex + this.random.drawInteger(1, 15);
    this.messages.push({ ...message, dueStepIndex });
  }

  private drawFault(name: string, message?: Message): boolean {
    const hasOccurred = this.random.drawBoolean(this.faultProbability);
    if (hasOccurred) {
      const detail = message && `${message.deviceName} ${message.request.path}`;
      this.log.countEvent('fault', name, detail);
    }
    return hasOccurred;
  }
}

/** The id of the track or photo whose file `request` uploads. */
export function getUploadedRowId(request: WireRequest): string | undefined {
  return request.method === 'PUT'
    ? request.path.split('/').at(-1)
    : request.multipart?.textParts.id;
}

const isUpload = (request: WireRequest) =>
  getUploadedRowId(request) !== undefined;
