import { RefusalError } from '@swathline/domain';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { computeSha256 } from './secrets';

function createLimiter(
  pool: Pool,
  keyPrefix: string,
  attemptLimit: number,
  windowMinutes: number,
) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points: attemptLimit,
    duration: windowMinutes * 60,
  });
}

/** Counts one attempt, and returns whether it is within the limit. */
async function countAttempt(limiter: RateLimiterPostgres, key: string) {
  return (await limiter.penalty(key)).consumedPoints <= limiter.points;
}

const getAddressKey = (memberId: string, ipAddress: string) =>
  computeSha256(`${memberId}/${ipAddress}`);

/**
 * Counters are in PostgreSQL, so instances share them. Every key includes the member,
 * so one member's failures never lock out others behind the same IP address.
 */
export class AuthRateLimiter {
  private readonly signInsByAddress;
  private readonly signInsByMember;
  private readonly resetRequests;

  constructor(pool: Pool) {
    this.signInsByAddress = createLimiter(pool, 'sign_in_address', 10, 5);
    // Above what one address can reach in the window, so one address cannot lock out the member.
    this.signInsByMember = createLimiter(pool, 'sign_in_member', 50, 15);
    this.resetRequests = createLimiter(pool, 'reset_request', 5, 60);
  }

  /** Called before the password check, so parallel guesses are all counted. */
  async countSignIn(memberId: string, ipAddress: string): Promise<void> {
    const addressKey = getAddressKey(memberId, ipAddress);
    if (
      !(await countAttempt(this.signInsByAddress, addressKey)) ||
      !(await countAttempt(this.signInsByMember, memberId))
    ) {
      throw new RefusalError('rate_limited');
    }
  }

  async clearSignIns(memberId: string, ipAddress: string): Promise<void> {
    await this.signInsByAddress.delete(getAddressKey(memberId, ipAddress));
    await this.signInsByMember.delete(memberId);
  }

  /** Returns whether another reset message may be sent. */
  countResetRequest(memberId: string): Promise<boolean> {
    return countAttempt(this.resetRequests, memberId);
  }
}
