import { Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { defineOperation } from '../../http/defineOperation.ts';

export function createHealthRouter(context: AppContext): Router {
  const router = Router();

  router.get(
    '/health',
    defineOperation({
      operationId: 'getHealth',
      response: z.object({ status: z.literal('ok') }),
      errors: [503],
    }),
    async (_req, res) => {
      await context.pool.query('select 1').catch((cause: unknown) => {
        throw new ApiError('databaseUnavailable', 'The database does not answer', {}, { cause });
      });
      res.json({ status: 'ok' });
    },
  );

  return router;
}
