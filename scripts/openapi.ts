// Writes docs/openapi.json from the server's routes. With --check, fails if it is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import Fastify from 'fastify';
import {
  createJsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import * as z from 'zod';
import { apiRoutes } from '../server/http/api';
import { putPage } from '../server/http/routes/pages';
import { addScope } from '../server/http/routes/route';
import { beginUpload, continueUpload, TUS_BODY_TYPE } from '../server/http/routes/uploads';
import { createMemoryServer } from '../server/testing';
import { API_PATH, API_VERSION, problemSchema } from '../src/common/api/protocol';

const FILE = path.join(__dirname, '../docs/openapi.json');

const schemaRegistry = z.registry<{ id?: string }>().add(problemSchema, { id: 'Problem' });
const jsonSchemaTransform = createJsonSchemaTransform({ schemaRegistry });

/** A later version may add members to any reply, so no schema is closed. */
function leaveOpen(key: string, value: unknown): unknown {
  return key === 'additionalProperties' && value === false ? undefined : value;
}

/** Media types by operation. A streamed body has no schema in its route to describe it by. */
const STREAMED_BODIES: Record<string, string | undefined> = {
  [putPage.operationId]: 'image/jpeg',
  [beginUpload.operationId]: TUS_BODY_TYPE,
  [continueUpload.operationId]: TUS_BODY_TYPE,
};

const transform: SwaggerTransform = (route) => {
  const { schema: declared, url } = jsonSchemaTransform(route);
  // The routes that need no token say so themselves.
  const schema = { security: [{ bearer: [] }], ...declared };
  const mediaType = STREAMED_BODIES[route.schema.operationId ?? ''];
  if (!mediaType) return { schema, url };
  const body = { content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } } };
  return { schema: { ...schema, body }, url };
};

async function generate(): Promise<string> {
  const app = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    transform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Document Capture', version: API_VERSION },
      servers: [{ url: API_PATH, description: 'Below the address of the server' }],
      components: {
        schemas: { Problem: z.toJSONSchema(problemSchema) as object },
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  addScope(app, apiRoutes, createMemoryServer().core, API_PATH);
  await app.ready();
  const document = app.swagger();
  // The generator marks every body as required, but an upload may begin with no bytes.
  const { requestBody } = document.paths?.['/uploads']?.post as { requestBody: object };
  Object.assign(requestBody, { required: false });
  return format(JSON.stringify(document, leaveOpen), {
    ...(await resolveConfig(FILE)),
    filepath: FILE,
  });
}

async function main(): Promise<void> {
  const generated = await generate();
  if (!process.argv.includes('--check')) return writeFile(FILE, generated);
  if (generated === (await readFile(FILE, 'utf8'))) return;
  console.error('docs/openapi.json is out of date. Run: npm run openapi');
  process.exitCode = 1;
}

void main();
