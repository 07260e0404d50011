import { compareSync, hashSync, truncates } from 'bcryptjs';
import { worker as registerWorker } from 'workerpool';

const BCRYPT_COST = 12;

function hashPassword(password: string): string {
  return hashSync(password, BCRYPT_COST);
}

function verifyPassword(password: string, passwordHash: string | undefined): boolean {
  if (passwordHash === undefined) {
    // Equal work for an unknown account keeps the response time from revealing it.
    hashPassword(password);
    return false;
  }
  return compareSync(password, passwordHash) && !truncates(password);
}

registerWorker({ hashPassword, verifyPassword });
