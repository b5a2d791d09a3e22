import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import type { Router } from 'express';
import { z } from 'zod';
import { errorResponseSchema } from './ApiError.ts';
import { findOperation, type Operation } from './defineOperation.ts';

const methodSchema = z.enum(['get', 'post', 'patch', 'delete']);
const EXPRESS_PATH_PARAMETER = /:(\w+)/g;

function describeResponse(status: number, schema: z.ZodType | undefined): ResponseConfig {
  return { description: STATUS_CODES[status] ?? '', content: schema && { 'application/json': { schema } } };
}

function describeResponses(operation: Operation, isPrivate: boolean): RouteConfig['responses'] {
  const errorStatuses = [...(operation.errors ?? [])];
  if (operation.body || operation.query) errorStatuses.push(400);
  if (isPrivate) errorStatuses.push(401);
  if (operation.params) errorStatuses.push(404);

  const successStatus = operation.status ?? 200;
  const responses = { [successStatus]: describeResponse(successStatus, operation.response) };
  for (const status of errorStatuses) responses[status] = describeResponse(status, errorResponseSchema);
  return responses;
}

function describeBody({ body, fileField }: Operation): ZodRequestBody | undefined {
  if (!body) return undefined;
  const content: ZodRequestBody['content'] = { 'application/json': { schema: body } };
  if (fileField) {
    content['multipart/form-data'] = {
      schema: z.object({ [fileField]: z.string().meta({ format: 'binary' }) }),
    };
  }
  return { required: true, content };
}

function registerRouter(registry: OpenAPIRegistry, router: Router, isPrivate: boolean): void {
  for (const { route } of router.stack) {
    if (!route) continue;
    const operation = route.stack.map((layer) => findOperation(layer.handle)).find(Boolean);
    if (!operation) throw new Error(`Route ${route.path} has no defineOperation middleware`);
    registry.registerPath({
      method: methodSchema.parse(route.stack[0]?.method),
      path: route.path.replace(EXPRESS_PATH_PARAMETER, '{$1}'),
      operationId: operation.operationId,
      description: operation.description,
      security: isPrivate ? [{ sessionToken: [] }] : [],
      request: { params: operation.params, query: operation.query, body: describeBody(operation) },
      responses: describeResponses(operation, isPrivate),
    });
  }
}

export function createOpenApiDocument(publicRouters: Router[], privateRouters: Router[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const router of publicRouters) registerRouter(registry, router, false);
  for (const router of privateRouters) registerRouter(registry, router, true);
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rehear API', version: '1.0.0' },
  });
}
