interface Resource {
  id: string;
  [field: string]: unknown;
}

/** Calls the real API to set up and check data. A status outside 2xx throws. */
export class ApiClient {
  constructor(readonly baseUrl: string, readonly token?: string) {}

  get<Result = Resource>(path: string): Promise<Result> {
    return this.request('GET', path);
  }

  post<Result = Resource>(path: string, body: object = {}): Promise<Result> {
    return this.request('POST', path, body);
  }

  patch<Result = Resource>(path: string, body: object): Promise<Result> {
    return this.request('PATCH', path, body);
  }

  async request<Result = Resource>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(this.token && { Authorization: `Bearer ${this.token}` }) },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
