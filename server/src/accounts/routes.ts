import { codeRequest, profilePatch, session, signIn, user } from '@showroom/domain/api/account';
import { done } from '@showroom/domain/api/fields';
import { eq } from 'drizzle-orm';
import { forAccount, OK, type Routes } from '../http';
import type { WithMode } from '../sms';
import { accountOf, sessionHashOf } from '../viewer';
import { sendCode } from './codes';
import { deleteAccount } from './deletion';
import { verifyCode } from './signIn';
import { sessions } from './tables';
import { updateProfile, userView } from './users';

export const accountRoutes: Routes<WithMode> = (api, shop) => {
  const { db } = shop;
  const answersDone = { response: { 200: done } };

  api.post('/auth/otp', { schema: { ...answersDone, body: codeRequest } }, async (request) => {
    await sendCode(shop, request.body.phone, request.ip);
    return OK;
  });

  api.post(
    '/auth/verify',
    { schema: { body: signIn, response: { 200: session } } },
    ({ body, ip }) => verifyCode(shop, body, ip),
  );

  api.post('/auth/sign-out', { config: forAccount, schema: answersDone }, async ({ headers }) => {
    await db.sql.delete(sessions).where(eq(sessions.tokenHash, sessionHashOf(headers)));
    return OK;
  });

  api.get('/me', { config: forAccount, schema: { response: { 200: user } } }, (request) =>
    userView(db.sql, accountOf(request)),
  );

  api.patch(
    '/me',
    { config: forAccount, schema: { body: profilePatch, response: { 200: user } } },
    (request) => db.transaction((tx) => updateProfile(tx, accountOf(request).id, request.body)),
  );

  api.delete('/me', { config: forAccount, schema: answersDone }, async (request) => {
    await db.transaction((tx) => deleteAccount(tx, accountOf(request)));
    return OK;
  });
};
