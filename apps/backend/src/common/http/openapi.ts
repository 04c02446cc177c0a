import {
  errorBody,
  invalidInput,
  notAllowed,
  notFound,
  notSignedIn,
  type Refusal,
} from '@loyalty/shared/contracts/refusal';
import { API_PREFIX, paramNames, type Route } from '@loyalty/shared/contracts/route';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import * as z from 'zod';
import { routeOfHandler } from './handles';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

function json(schema: unknown): object {
  return { content: { 'application/json': { schema } } };
}

function refusalsOf(route: Route): Refusal[] {
  return [
    ...(route.access === 'public' ? [] : [notSignedIn]),
    ...(route.access === 'owner' || route.access === 'counter' ? [notAllowed] : []),
    ...(paramNames(route.path).length > 0 ? [notFound] : []),
    ...(route.body || route.query ? [invalidInput] : []),
    ...(route.refusals ?? []),
  ];
}

function responsesOf(route: Route): object {
  const refusals = refusalsOf(route);
  const refused = refusals.map(({ status }) => {
    const reasons = refusals.filter((refusal) => refusal.status === status);
    const description = reasons.map(({ code, wording }) => `- \`${code}\`: ${wording.en}`).join('\n');
    return [status, { description, ...json({ $ref: '#/components/schemas/Error' }) }];
  });
  return {
    [route.status ?? 200]: {
      description: 'Done',
      ...(route.reply && json(jsonSchema(route.reply, 'output'))),
    },
    ...Object.fromEntries(refused),
  };
}

function parametersOf(route: Route): object[] {
  const query = route.query && jsonSchema(route.query, 'input');
  return [
    ...paramNames(route.path).map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query?.required?.includes(name) ?? false,
      schema,
    })),
  ];
}

function describeApi(): OpenAPIObject {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routeOfHandler.values()) {
    const path = (paths[API_PREFIX + route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = {
      summary: route.summary,
      description: `Access: ${route.access}.`,
      tags: [route.path.split('/')[1]],
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      parameters: parametersOf(route),
      requestBody: route.body && { required: true, ...json(jsonSchema(route.body, 'input')) },
      responses: responsesOf(route),
    };
  }
  const base = new DocumentBuilder()
    .setTitle('Universal Loyalty Rewards')
    .setVersion('1')
    .addBearerAuth()
    .build();
  const schemas = { Error: jsonSchema(errorBody, 'output') as object };
  return { ...base, paths, components: { ...base.components, schemas } };
}

/** The page at /api/docs and the document at /api/docs-json, built from the contracts when first asked for. */
export function serveApiDocs(app: INestApplication): void {
  SwaggerModule.setup('api/docs', app, describeApi);
}
