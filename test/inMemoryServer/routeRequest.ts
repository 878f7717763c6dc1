import {
  loginRequestSchema,
  passwordResetRequestSchema,
  photoUploadParametersSchema,
  positionUpdateSchema,
  pullQuerySchema,
  pushRequestSchema,
  RefusalError,
  setPasswordRequestSchema,
  uploadParametersSchema,
} from '@swathline/domain';
import {
  createJsonResponse,
  readJsonBody,
  type WireRequest,
  type WireResponse,
} from '../adapters/serverEndpoint';
import {
  authenticateToken,
  createLinkToken,
  handleLogin,
  handleSetPassword,
} from './authHandlers';
import { handleDownload, handleUpload } from './fileHandlers';
import { handlePull } from './handlePull';
import { handlePush } from './handlePush';
import type { ServerState } from './ServerState';

const ACKNOWLEDGEMENT = { ok: true };
const ID_PATTERN = /[0-9a-f-]{36}$/;
const DOWNLOAD_CONTENT_TYPES: Partial<Record<string, string>> = {
  'GET /tracks/:id': 'application/octet-stream',
  'GET /photos/:id': 'image/jpeg',
};

function handlePublicRoute(
  state: ServerState,
  route: string,
  request: WireRequest,
): object | null {
  switch (route) {
    case 'GET /health':
      return ACKNOWLEDGEMENT;
    case 'POST /auth/login':
      return handleLogin(
        state,
        loginRequestSchema.parse(readJsonBody(request)),
      );
    case 'POST /auth/accept-invite':
    case 'POST /auth/reset-password':
      return handleSetPassword(
        state,
        route.endsWith('invite') ? 'invitation' : 'passwordReset',
        setPasswordRequestSchema.parse(readJsonBody(request)),
      );
    case 'POST /auth/request-reset': {
      const { email } = passwordResetRequestSchema.parse(readJsonBody(request));
      if (state.data.accountsByEmail.has(email)) {
        createLinkToken(state, email, 'passwordReset');
      }
      return ACKNOWLEDGEMENT;
    }
    default:
      return null;
  }
}

export async function routeRequest(
  state: ServerState,
  request: WireRequest,
  pageRowCount: number,
): Promise<WireResponse> {
  const { method, path, query, headers, body, multipart } = request;
  const route = `${method} ${path.replace(ID_PATTERN, ':id')}`;
  const publicBody = handlePublicRoute(state, route, request);
  if (publicBody) {
    return createJsonResponse(publicBody);
  }

  const id = ID_PATTERN.exec(path)?.[0] ?? '';
  const token = headers.authorization?.replace('Bearer ', '') ?? '';
  const identity = authenticateToken(state, token);
  const { member, serverTime } = identity;
  const { emailsBySessionToken, positionsByMemberId } = state.data;
  const handlers: Partial<Record<string, () => object>> = {
    'GET /me': () => identity,
    'GET /tiles': () => ({ satellite: null, sectional: null }),
    'POST /auth/logout': () => {
      emailsBySessionToken.delete(token);
      positionsByMemberId.delete(member.id);
      return ACKNOWLEDGEMENT;
    },
    'GET /sync': () =>
      handlePull(state, identity, pullQuerySchema.parse(query), pageRowCount),
    'POST /sync/push': () =>
      handlePush(state, member, pushRequestSchema.parse(readJsonBody(request))),
    'PUT /tracks/:id': () =>
      handleUpload(
        state,
        member,
        'track',
        { id, ...uploadParametersSchema.parse(query) },
        body,
      ),
    'POST /photos': () =>
      handleUpload(
        state,
        member,
        'photo',
        photoUploadParametersSchema.parse(multipart?.textParts),
        body,
      ),
    'POST /positions': () => {
      const position = positionUpdateSchema.parse(readJsonBody(request));
      if (!member.shareLocation) {
        throw new RefusalError('forbidden');
      }
      positionsByMemberId.set(member.id, {
        ...position,
        memberId: member.id,
        at: Math.min(position.at, serverTime),
      });
      return ACKNOWLEDGEMENT;
    },
    'GET /positions/latest': () => ({
      positions: [...positionsByMemberId.values()],
      serverTime,
    }),
  };

  const contentType = DOWNLOAD_CONTENT_TYPES[route];
  if (contentType) {
    return handleDownload(state, id, contentType);
  }
  const handler = handlers[route];
  if (!handler) {
    throw new RefusalError('not_found');
  }
  return createJsonResponse(await handler());
}
