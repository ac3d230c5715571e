import { createHash } from 'node:crypto';
import { credentialsSchema } from '@tinless/core';
import request from 'supertest';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { createTestApp, createTestPool, registerUser } from '../support/testApp.js';

it('issues a UUID and a token', async () => {
  const { status, body } = await request(createTestApp()).post('/anon');

  expect(status).toBe(201);
  expect(v.parse(credentialsSchema, body)).toEqual(body);
});

it('forbids caching of the token', async () => {
  const { headers } = await request(createTestApp()).post('/anon');

  expect(headers['cache-control']).toBe('no-store');
});

it('stores only the id, the hash of the token and the creation date', async () => {
  const { anonymousUserId, token } = await registerUser(createTestApp());

  const { rows } = await createTestPool().query('SELECT * FROM anonymous_users WHERE id = $1', [anonymousUserId]);

  expect(rows).toEqual([{
    id: anonymousUserId, token_hash: createHash('sha256').update(token).digest(), created_on: expect.any(Date),
  }]);
});

it('gives a new user no entitlement', async () => {
  const user = await registerUser(createTestApp());

  const { body } = await user.getEntitlement();

  expect(body).toEqual({ active: false, plan: null, expiresAt: null });
});

it.each([
  ['get', ''], ['get', 'Bearer unknown'], ['get', 'Basic abc'], ['post', 'Bearer unknown'],
])('responds 401 to %s /entitlement with Authorization "%s"', async (method, authorization) => {
  const response = await request(createTestApp())[method]('/entitlement').set('Authorization', authorization);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});
