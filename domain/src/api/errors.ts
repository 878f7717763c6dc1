import { z } from 'zod';

/** Every error that the API returns: HTTP status, then the text that users see. */
export const ERROR_CATALOGUE = {
  invalid_request: [400, 'The server could not read that request.'],
  invalid_credentials: [
    401,
    'That password is not right. Try again or reset it.',
  ],
  session_invalid: [
    401,
    'Sign in again to keep syncing. Your work is saved on this device.',
  ],
  not_invited: [403, 'Ask your office for an invitation.'],
  invitation_pending: [
    403,
    'Open the invitation in your e-mail to choose a password.',
  ],
  member_removed: [
    403,
    'Your office has removed your access. Unsent work stays on this device.',
  ],
  forbidden: [403, 'Your role does not allow this change.'],
  not_found: [404, 'The server does not have that item.'],
  tile_missing: [404, 'The map does not cover that spot.'],
  tile_catalog_changed: [409, 'That map or edition is not on the server.'],
  server_restored: [409, 'The server was restored from a backup.'],
  cursor_expired: [409, 'Your data must be downloaded again.'],
  link_expired: [
    410,
    'This link has expired or was already used. Ask for a new one.',
  ],
  payload_too_large: [413, 'That is too large to send.'],
  invalid_payload: [422, 'A value is missing or out of range.'],
  invalid_boundary: [422, 'This boundary cannot be saved.'],
  entity_missing: [
    422,
    'The item that this change belongs to is not on the server.',
  ],
  in_use: [422, 'This is on an open job, so it cannot be deleted.'],
  not_deletable: [422, 'This cannot be deleted.'],
  job_incomplete: [
    422,
    'A sent job needs an assignee, a field and a capacity.',
  ],
  job_closed: [422, 'This job is already completed or canceled.'],
  job_not_sent: [422, 'This job has not been sent.'],
  field_unavailable: [422, 'A field on this job has been deleted.'],
  product_unavailable: [422, 'A product on this job has been deleted.'],
  assignee_unavailable: [422, 'The assignee is no longer a member.'],
  loads_already_marked: [
    422,
    'A load is already marked, so the way fields share loads cannot change.',
  ],
  too_many_loads: [
    422,
    'This job would take more than 2,000 loads. Check the rates and the capacity.',
  ],
  mix_exceeds_total: [422, 'The products add up to more than the total spray.'],
  upload_corrupt: [422, 'The file was damaged on the way.'],
  file_unreadable: [422, 'The file cannot be read.'],
  import_refused: [422, 'This file cannot be imported.'],
  rate_limited: [429, 'Too many tries. Wait a few minutes and try again.'],
  internal_error: [500, 'The server had a problem. Try again.'],
  service_unavailable: [
    503,
    'The server is not available right now. Try again.',
  ],
} as const satisfies Record<
  string,
  readonly [httpStatus: number, message: string]
>;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

/** `code` is any string, so an app can read the errors of a newer server. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An expected refusal. `message` is written for users, and is safe to show or return. */
export class RefusalError extends Error {
  readonly code: ErrorCode;
  readonly httpStatus: number;

  constructor(code: ErrorCode, message: string = ERROR_CATALOGUE[code][1]) {
    super(message);
    this.name = 'RefusalError';
    this.code = code;
    this.httpStatus = ERROR_CATALOGUE[code][0];
  }
}
