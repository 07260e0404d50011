export interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  token?: string;
}

/** Resolves to the response body, or rejects with an ApiError. */
export type SendRequest = <Body>(request: ApiRequest) => Promise<Body>;

export interface ApiClient {
  sendRequest: SendRequest;
}
