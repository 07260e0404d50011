export interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  token?: string;
  /** Returns the response body as an ArrayBuffer instead of parsing it as JSON. */
  isDownload?: boolean;
}

/** Resolves to the response body, or rejects with an ApiError. */
export type SendRequest = <Body>(request: ApiRequest) => Promise<Body>;

export interface ApiClient {
  baseUrl: string;
  sendRequest: SendRequest;
}
