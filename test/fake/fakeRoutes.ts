import { randomUUID } from 'node:crypto';
import type { ApiRequest } from '@/types/apiClient';
import {
  EMAIL_IN_USE_MESSAGE,
  signInSchema,
  signUpSchema,
  WRONG_CREDENTIALS_MESSAGE,
} from '@domain/credentials';
import { buildProfileUpdateSchema, type Profile } from '@domain/profile';
import type { TestResponse } from '../support/transport';
import { FakeCollections } from './fakeCollections';
import { parseOrReject } from './responses';

interface Account {
  profile: Profile;
  password: string;
  tokens: Set<string | undefined>;
  collections: FakeCollections;
}

const EMAIL_IN_USE = {
  status: 409,
  body: { message: EMAIL_IN_USE_MESSAGE, fields: { email: EMAIL_IN_USE_MESSAGE } },
};
const PROFILE_DEFAULTS = {
  onboardedAt: null,
  phone: null,
  address: null,
  yardName: null,
  yardAddress: null,
  contacts: [],
};

/** The account routes. Any other request goes to the caller's collections. */
export class FakeRoutes {
  private accounts: Account[] = [];

  handle(request: ApiRequest): TestResponse {
    const { method, path, body, token } = request;
    if (path === '/auth/signup') return this.signUp(body);
    if (path === '/auth/signin') return this.signIn(body);

    const account = this.accounts.find(({ tokens }) => tokens.has(token));
    if (!account) return { status: 401, body: { message: 'Please sign in again.' } };

    switch (`${method} ${path}`) {
      case 'POST /auth/signout':
        account.tokens.delete(token);
        return { status: 204 };
      case 'GET /me':
        return { status: 200, body: account.profile };
      case 'PATCH /me':
        return this.updateProfile(account.profile, body);
      case 'DELETE /me':
        this.accounts = this.accounts.filter((other) => other !== account);
        return { status: 204 };
      default:
        return account.collections.handle(request);
    }
  }

  revokeAllTokens() {
    for (const { tokens } of this.accounts) tokens.clear();
  }

  private findAccount(email: string) {
    return this.accounts.find(({ profile }) => profile.email === email);
  }

  private issueToken({ tokens, profile }: Account) {
    const token = randomUUID();
    tokens.add(token);
    return { token, profile };
  }

  private signUp(body) {
    const { password, ...fields } = parseOrReject(signUpSchema, body);
    if (this.findAccount(fields.email)) return EMAIL_IN_USE;
    const id = randomUUID();
    const profile = { ...fields, ...PROFILE_DEFAULTS, id, createdAt: new Date().toISOString() };
    const account: Account = {
      profile,
      password,
      tokens: new Set(),
      collections: new FakeCollections(id),
    };
    this.accounts.push(account);
    return { status: 201, body: this.issueToken(account) };
  }

  private signIn(body) {
    const { email, password } = parseOrReject(signInSchema, body);
    const account = this.findAccount(email);
    return account?.password === password
      ? { status: 200, body: this.issueToken(account) }
      : { status: 401, body: { message: WRONG_CREDENTIALS_MESSAGE } };
  }

  private updateProfile(profile: Profile, body) {
    const fields = parseOrReject(buildProfileUpdateSchema(profile), { ...profile, ...body });
    if (fields.email !== profile.email && this.findAccount(fields.email)) return EMAIL_IN_USE;
    Object.assign(profile, fields);
    return { status: 200, body: profile };
  }
}
