import {
  LIMITS,
  mutationSchema,
  PAYLOAD_SCHEMAS,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@swathline/domain';
import { z } from 'zod';
import { describeRequestBody } from '../http/describeRequestBody';
import { sendJsonText } from '../http/replies';
import { pullChanges } from '../services/pullChanges';
import { pushMutations } from '../services/pushMutations';
import type { RoutePlugin } from './types';

/** Allows for the separators and `lastWrite` around items that total LIMITS.pushBatchBytes. */
const PUSH_ENVELOPE_BYTES = 1024;

/** For OpenAPI only; `pushMutations` validates each item separately. */
const documentedPushRequestSchema = pushRequestSchema.extend({
  items: z
    .union(
      Object.entries(PAYLOAD_SCHEMAS).map(([entity, payload]) =>
        mutationSchema.extend({ entity: z.literal(entity), payload }),
      ),
    )
    .array()
    .max(LIMITS.pushBatchItems),
});

export const syncRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Pull one page of changed rows',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    async ({ session, query }, reply) =>
      sendJsonText(reply, await pullChanges(context, session, query)),
  );

  app.post(
    '/sync/push',
    {
      config: {
        swaggerTransform: describeRequestBody(
          'application/json',
          documentedPushRequestSchema,
        ),
      },
      bodyLimit: LIMITS.pushBatchBytes + PUSH_ENVELOPE_BYTES,
      schema: {
        summary: 'Apply a batch of mutations',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ session, body }, reply) => {
      const response = await pushMutations(context, session, body);
      return sendJsonText(reply, JSON.stringify(response));
    },
  );
};
