import { hashSync } from 'bcryptjs';
import { executeSql } from '../../../dev/postgres';
import { FakeApi } from '../../fake/fakeApi';
import {
  createTestUser,
  generateEmail,
  generatePassword,
  signUpUser,
} from '../../support/testUser';
import { createHttpTransport } from '../../support/transport';

export const serverUrl = process.env.TEST_SERVER_URL!;
export const databaseUrl = process.env.TEST_DATABASE_URL!;
export const sendToServer = createHttpTransport(serverUrl);

export const queryDatabase = (text: string, values?: unknown[]) =>
  executeSql<any>(databaseUrl, text, values);

export const signIn = (body: object, send = sendToServer) =>
  send({ method: 'POST', path: '/auth/signin', body });

export async function signInUser(credentials, send = sendToServer) {
  return createTestUser(send, (await signIn(credentials, send)).body, credentials.password);
}

/** Inserts the user with bcrypt's minimum cost, which is much faster than signing up. */
export async function createUser(send = sendToServer) {
  const credentials = { email: generateEmail(), password: generatePassword() };
  await queryDatabase(
    "INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, 'Alex')",
    [credentials.email, hashSync(credentials.password, 4)],
  );
  return signInUser(credentials, send);
}

const fakeApi = new FakeApi();

/** The contract suites run against both implementations, so they cannot drift apart. */
export const CONTRACT_TARGETS = [
  { name: 'server', send: sendToServer, createUser: () => createUser() },
  { name: 'fake', send: fakeApi.transport, createUser: () => signUpUser(fakeApi.transport) },
];
