import { getJobNotices, type Job } from '@swathline/domain';
import { attempt } from 'es-toolkit';
import type { SocketHandlers, Unsubscribe } from '../../src/device';
import { authenticateToken } from './authHandlers';
import type { RowChange, ServerState } from './ServerState';

const NOTICE_TITLES = {
  jobSent: 'New job',
  jobChanged: 'Job changed',
  jobCancelled: 'Job canceled',
};

export class SocketHub {
  private readonly sockets = new Set<{
    token: string;
    handlers: SocketHandlers;
  }>();

  constructor(private readonly state: ServerState) {
    state.rowChanges.subscribe(change => this.broadcastChange(change));
  }

  connectSocket(token: string, handlers: SocketHandlers): Unsubscribe {
    const socket = { token, handlers };
    if (this.findMemberId(token)) {
      this.sockets.add(socket);
    }
    void Promise.resolve().then(
      () => this.sockets.has(socket) && handlers.connectionChanged(true),
    );
    return () => void this.sockets.delete(socket);
  }

  closeUnauthorizedSockets(): void {
    for (const socket of this.sockets) {
      if (!this.findMemberId(socket.token)) {
        this.sockets.delete(socket);
        socket.handlers.connectionChanged(false);
      }
    }
  }

  private broadcastChange({ entity, row, previous }: RowChange): void {
    const notices =
      entity === 'job'
        ? getJobNotices(previous as Job | undefined, row as Job)
        : [];
    for (const { token, handlers } of this.sockets) {
      handlers.changed({ changeSequence: row.changeSequence });
      for (const { kind } of notices.filter(
        notice => notice.memberId === this.findMemberId(token),
      )) {
        handlers.pushMessage({
          kind,
          jobId: row.id,
          title: NOTICE_TITLES[kind],
          body: (row as Job).customer,
        });
      }
    }
  }

  private findMemberId(token: string): string | undefined {
    const [, identity] = attempt(() => authenticateToken(this.state, token));
    return identity?.member.id;
  }
}
