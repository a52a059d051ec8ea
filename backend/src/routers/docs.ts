import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import {
  AnimalSchema,
  ChapterIndexSchema,
  ChapterPackageSchema,
  IsoDateSchema,
  LanguageSchema,
  SkySchema,
} from '@space-visitors/domain';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { UNCOMPRESSED_LENGTH } from './commonHeaders';
import { HealthSchema } from './health';
import { PAGE_POLICY } from './webApp';

function jsonSchema(schema: v.GenericSchema): object {
  // Rules that JSON Schema cannot state, such as "a real calendar day", are left out.
  return toJsonSchema(schema, { target: 'openapi-3.0', errorMode: 'ignore' });
}

function parameter(name: string, place: 'path' | 'query', schema: v.GenericSchema): object {
  return { name, in: place, required: schema.type !== 'optional', schema: jsonSchema(schema) };
}

function answer(description: string, schema: v.GenericSchema): object {
  return { description, content: { 'application/json': { schema: jsonSchema(schema) } } };
}

function refusal(description: string): object {
  return answer(description, v.object({ message: v.string() }));
}

function preparedAnswers(description: string, schema: v.GenericSchema): object {
  const headers = { [UNCOMPRESSED_LENGTH]: { description: 'Bytes once decoded', schema: { type: 'integer' } } };
  return { 200: { ...answer(description, schema), headers }, 304: { description: 'If-None-Match holds the ETag' } };
}

function paths(): Record<string, object> {
  return {
    '/sky': {
      get: {
        summary: "One day's visitors, nearest first, and those of the days after it. With no date, UTC today's",
        parameters: [parameter('date', 'query', v.optional(IsoDateSchema))],
        responses: {
          ...preparedAnswers('The sky. An empty day has no visitors', SkySchema),
          400: refusal('The date is not UTC yesterday, today or tomorrow'),
          503: refusal('That date has not been fetched from NASA. See Retry-After'),
        },
      },
    },
    '/chapters/{animal}/{index}': {
      get: {
        summary: "One chapter's pictures, with its text in all eight languages",
        parameters: [
          parameter('animal', 'path', AnimalSchema),
          parameter('index', 'path', ChapterIndexSchema),
          parameter('lang', 'query', v.optional(LanguageSchema, 'en')),
        ],
        responses: {
          ...preparedAnswers('The chapter', ChapterPackageSchema),
          400: refusal('Unknown language'),
          404: refusal('Unknown hero or index'),
        },
      },
    },
    '/health': {
      get: {
        summary: "The backend's state, the sky's age, and how many visitors have a path",
        responses: { 200: answer('It is up', HealthSchema) },
      },
    },
  };
}

export async function docsRouter(app: FastifyInstance): Promise<void> {
  const document = { openapi: '3.0.3', info: { title: 'Space Visitors API', version: '2.0.0' }, paths: paths() };
  await app.register(swagger, { mode: 'static', specification: { document } });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    staticCSP: PAGE_POLICY,
    theme: { title: document.info.title },
    uiConfig: { layout: 'BaseLayout' },
  });
}
