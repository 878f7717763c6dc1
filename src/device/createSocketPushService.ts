import type { PushMessageSource, PushService } from './network';

/** Push over the app's own socket, whose authenticated handshake is the registration. */
export function createSocketPushService(
  socketMessages: PushMessageSource,
): PushService {
  return {
    register: () => Promise.resolve(),
    onMessage: handler => socketMessages.onMessage(handler),
  };
}
