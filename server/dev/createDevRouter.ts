import express, { type Router } from 'express';
import { z } from 'zod';
import { identityTokenRequestSchema, type FakeIdentityIssuer } from './fakeIdentityIssuer.ts';
import type { FakeMailer } from './fakeMailer.ts';

/** Exposes the fakes to the preview and to browser tests. */
export function createDevRouter(identityIssuer: FakeIdentityIssuer, mailer: FakeMailer): Router {
  const router = express.Router();

  router.post('/dev/identity-token', express.json(), async (request, response) => {
    const { data: tokenRequest, error } = identityTokenRequestSchema.safeParse(request.body);
    if (error) {
      response.status(422).json({ code: 'validation_failed', message: z.prettifyError(error) });
      return;
    }
    response.json({ identityToken: await identityIssuer.createIdentityToken(tokenRequest) });
  });

  router.get('/dev/mail', (_request, response) => {
    response.json(mailer.messages);
  });

  return router;
}
