import { ApiError } from '@/lib/apiError';
import type { ApiClient, ApiRequest } from '@/types/apiClient';
import type { TestResponse, Transport } from '../support/transport';
import { FakeRoutes } from './fakeRoutes';

/** `lostResponse` processes the request and then fails. A number is an HTTP status. */
type Fault = 'offline' | 'lostResponse' | number;

const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/** An in-memory API that can delay, fail or return 401. */
export class FakeApi implements ApiClient {
  readonly baseUrl = 'https://trotwell.example';
  readonly requests: ApiRequest[] = [];
  private readonly stubs = new Map<string, TestResponse>();
  private getFault: (request: ApiRequest) => Fault | undefined = () => undefined;
  private getDelayMs: (request: ApiRequest) => number = () => 0;

  /** Instances that share `routes` act as separate devices of the same server. */
  constructor(readonly routes = new FakeRoutes()) {}

  failWith(fault: Fault, isAffected: (request: ApiRequest) => boolean = () => true) {
    this.getFault = (request) => (isAffected(request) ? fault : undefined);
  }

  clearFault() {
    this.getFault = () => undefined;
  }

  delayResponses(getDelayMs: (request: ApiRequest) => number) {
    this.getDelayMs = getDelayMs;
  }

  /** Sets the response of a route that the fake does not implement, such as `GET /calendar`. */
  stubRoute(route: string, body?: unknown, status = 200) {
    this.stubs.set(route, { status, body });
  }

  /** Bypasses faults and delays, for arranging and asserting on server state. */
  readonly transport: Transport = async (request) => {
    try {
      const stub = this.stubs.get(`${request.method} ${request.path}`);
      return cloneAsJson(stub ?? this.routes.handle(cloneAsJson(request)));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status!, body: { message: error.message, fields: error.fields } };
    }
  };

  readonly sendRequest = async (request: ApiRequest) => {
    this.requests.push(request);
    const fault = this.getFault(request);
    if (fault === 'offline') throw new ApiError(null);
    if (typeof fault === 'number') throw new ApiError(fault);

    const { status, body } = await this.transport(request);
    const delayMs = this.getDelayMs(request);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));

    if (fault === 'lostResponse') throw new ApiError(null);
    if (status >= 400) throw new ApiError(status, body);
    return body;
  };
}
