import type { FastifyInstance, InjectOptions } from 'fastify';
import type { WireRequest, WireResponse } from '../../adapters';

const BOUNDARY = 'simulation-boundary';

function encodeBody({ headers, body, multipart }: WireRequest) {
  if (!multipart || !body) {
    return { headers, payload: body && Buffer.from(body) };
  }
  const startPart = (name: string) =>
    `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${name}"`;
  const preamble = [
    ...Object.entries(multipart.textParts).map(
      ([name, value]) => `${startPart(name)}\r\n\r\n${value}`,
    ),
    `${startPart('file')}; filename="${multipart.fileName}"\r\n\r\n`,
  ].join('\r\n');
  return {
    headers: {
      ...headers,
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
    },
    payload: Buffer.concat([
      Buffer.from(preamble),
      body,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]),
  };
}

export async function injectRequest(
  app: FastifyInstance,
  request: WireRequest,
): Promise<WireResponse> {
  const response = await app.inject({
    ...encodeBody(request),
    method: request.method as InjectOptions['method'],
    url: request.path,
    query: request.query,
  });
  return {
    status: response.statusCode,
    headers: { 'content-type': String(response.headers['content-type']) },
    body: response.rawPayload,
  };
}
