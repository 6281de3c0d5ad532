import { describe, expect, test } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { useTestServer } from '../test/testServer.ts';
import { encodeCursor } from './http/cursors.ts';

const OVERSIZED_BODY = JSON.stringify({ name: 'a'.repeat(7_000_000) });

const server = useTestServer();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
    method,
    path,
    parameters,
    requestBody,
  })),
);

function resolveSchema(schema = {}) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Returns an editor's request. Required parameters are well formed unless they are overridden. */
function createRequest({ method, path, parameters }, { pathValue, query } = {}) {
  const getRequiredValues = location =>
    Object.fromEntries(
      parameters
        .filter(parameter => parameter.in === location && parameter.required)
        .map(({ name, schema }) => [name, resolveSchema(schema).enum?.[0] ?? crypto.randomUUID()]),
    );
  const url = path.replaceAll(
    /\{(\w+)\}/g,
    (_match, name) => pathValue ?? getRequiredValues('path')[name],
  );
  return server.editor[method](url).query({ ...getRequiredValues('query'), ...query });
}

function getTextFieldNames({ requestBody }) {
  const { properties = {} } = resolveSchema(requestBody?.content['application/json']?.schema);
  return Object.keys(properties).filter(
    name => (properties[name].anyOf?.[0] ?? properties[name]).type === 'string',
  );
}

function expectRefusal(response, statuses) {
  expect(statuses).toContain(response.status);
  expect(response.body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

describe.each(operations.filter(operation => operation.requestBody))('$method $path', operation => {
  test.each(['{"name":', '[]'])('refuses the body %s', async body => {
    expectRefusal(await createRequest(operation).type('json').send(body), [400, 422]);
  });
});

test.each(operations.filter(operation => operation.requestBody?.content['application/json']))(
  '$method $path refuses an oversized body and names the limit',
  async operation => {
    const response = await createRequest(operation).type('json').send(OVERSIZED_BODY);

    expectRefusal(response, [413, 422]);
    expect(response.body.message).toMatch(/The limit is [\d.]+ MB/);
  },
);

test.each(operations.filter(operation => getTextFieldNames(operation).length > 0))(
  '$method $path refuses NUL in each text field',
  async operation => {
    const fieldNames = getTextFieldNames(operation);

    const response = await createRequest(operation).send(
      Object.fromEntries(fieldNames.map(name => [name, 'some text\0 with NUL'])),
    );

    // A password is hashed, so any character is valid in it.
    expect(Object.keys(response.body.fieldErrors)).toEqual(
      expect.arrayContaining(fieldNames.filter(name => name !== 'password')),
    );
  },
);

describe.each(operations.filter(operation => operation.path.includes('{')))(
  '$method $path',
  operation => {
    test.each(['not-an-id', '%00', '%E0%A4%A'])('refuses the id %s', async id => {
      expectRefusal(await createRequest(operation, { pathValue: id }), [400, 422]);
    });
  },
);

const queryParameters = operations.flatMap(operation =>
  operation.parameters
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => ({ ...operation, name })),
);

test.each(queryParameters)('$method $path refuses NUL in $name', async ({ name, ...operation }) => {
  expectRefusal(await createRequest(operation, { query: { [name]: 'a\0' } }), [400, 422]);
});

test.each(queryParameters.filter(({ name }) => name === 'cursor'))(
  '$method $path refuses a well-encoded cursor with a bad value',
  async operation => {
    expectRefusal(
      await createRequest(operation, {
        query: { cursor: encodeCursor(['a\0', crypto.randomUUID()]) },
      }),
      [400],
    );
  },
);

describe('the log', () => {
  const login = { email: 'member@example.com', password: 'correct horse', displayName: 'Member' };

  test('holds no token or password after a sign-in', async () => {
    const { body } = await server.guest.post('/auth/register').send(login);
    await server.createClient(body.token).get('/account').expect(200);

    const logText = server.logLines.join('');

    expect(logText).toContain('/account');
    expect(logText).not.toMatch(new RegExp(`${body.token}|${login.password}`));
  });

  test('holds no query parameter after a database error', async () => {
    await server.database.$client.query(
      'alter table users add constraint refuse_all check (false) not valid',
    );
    await server.guest.post('/auth/register').send(login);
    await server.database.$client.query('alter table users drop constraint refuse_all');

    const logText = server.logLines.join('');

    expect(logText).toContain('refuse_all');
    expect(logText).not.toMatch(/argon2|member@example\.com/);
  });
});
