import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';

/** A route's `config.swaggerTransform`: documents `body` in OpenAPI without making Fastify validate it. */
export function describeRequestBody(
  contentType: string,
  body: z.ZodType,
): typeof jsonSchemaTransform {
  return route =>
    jsonSchemaTransform({
      ...route,
      schema: { ...route.schema, consumes: [contentType], body },
    });
}
