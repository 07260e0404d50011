import { randomInt } from 'node:crypto';
import { Router } from 'express';
import {
  changePasswordSchema,
  forgotPasswordSchema,
  RESET_CODE_LENGTH,
  resetPasswordSchema,
} from '@domain/credentials';
import { runWithPassword } from '../auth/authenticate';
import { rejectCommonPassword } from '../auth/commonPasswords';
import type { ServerContext } from '../context';
import { issueToken, revokeOtherTokens } from '../db/authTokens';
import { claimResetAttempt, deleteResetCode, storeResetCode } from '../db/resetCodes';
import { getProfile, setPasswordHash } from '../db/users';
import { HttpError, ValidationError } from '../errors';
import { requireCaller } from '../http/authentication';
import { parseInput, readBody } from '../http/input';
import { getAddressKey } from '../http/rateLimits';
import { buildResetCodeMail } from '../mail/resetCodeMail';

const INVALID_CODE_FIELDS = {
  code: 'That code is wrong or has expired. You can ask for a new one.',
};

function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

export function createPasswordRouter(context: ServerContext): Router {
  const { db, passwordHasher, attemptLimiter, backgroundTasks, mailer } = context;
  const router = Router();

  router.post('/password', async (request, response) => {
    const { userId, token } = requireCaller(response);
    const { currentPassword, newPassword } = parseInput(changePasswordSchema, readBody(request));
    rejectCommonPassword('newPassword', newPassword);
    const { email } = await getProfile(db, userId);
    const passwordHash = await passwordHasher.hash(newPassword);

    const attempt = { email, password: currentPassword, address: getAddressKey(request) };
    const isChanged = await runWithPassword(context, attempt, async (transaction) => {
      await setPasswordHash(transaction, userId, passwordHash);
      await deleteResetCode(transaction, userId);
      await revokeOtherTokens(transaction, userId, token);
      return true;
    });
    if (!isChanged)
      throw new ValidationError({ currentPassword: 'That isn’t your current password.' });
    response.status(204).end();
  });

  router.post('/forgot', async (request, response) => {
    const { email } = parseInput(forgotPasswordSchema, readBody(request));
    if (!mailer) {
      throw new HttpError(503, 'Password reset isn’t available: this server can’t send e-mail.');
    }

    if (await attemptLimiter.countResetCode(email)) {
      const code = generateResetCode();
      const codeHash = await passwordHasher.hash(code);
      // Not awaited: the response time must not depend on whether the account exists.
      backgroundTasks.track(
        storeResetCode(db, email, codeHash).then(
          (hasAccount) => hasAccount && mailer.send(buildResetCodeMail(email, code)),
        ),
      );
    }
    response.status(204).end();
  });

  router.post('/reset', async (request, response) => {
    const { email, code, newPassword } = parseInput(resetPasswordSchema, readBody(request));
    rejectCommonPassword('newPassword', newPassword);
    const resetCode = await claimResetAttempt(db, email);
    const isValid = await passwordHasher.verify(code, resetCode?.codeHash);
    if (!resetCode || !isValid) throw new ValidationError(INVALID_CODE_FIELDS);

    const { ownerId, codeHash } = resetCode;
    const passwordHash = await passwordHasher.hash(newPassword);
    const token = await db.runTransaction(async (transaction) => {
      await setPasswordHash(transaction, ownerId, passwordHash);
      // A concurrent request may have used or replaced the code.
      const isUnused = (await deleteResetCode(transaction, ownerId)) === codeHash;
      if (!isUnused) throw new ValidationError(INVALID_CODE_FIELDS);
      const newToken = await issueToken(transaction, ownerId);
      await revokeOtherTokens(transaction, ownerId, newToken);
      return newToken;
    });
    await attemptLimiter.clearPasswordAttempts(email);
    response.json({ token, profile: await getProfile(db, ownerId) });
  });

  return router;
}
