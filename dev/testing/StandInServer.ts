import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface RecordedRequest {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  pathParams: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  token: string | null;
}

type RouteHandler = (request: RecordedRequest) => unknown;

class ErrorReply {
  constructor(readonly status: number, readonly body: object) {}
}

/** A reply with the server's error body. */
export function replyWithError(status: number, code: string, details: object = {}): ErrorReply {
  return new ErrorReply(status, { code, message: code, details });
}

/** A reply that never reaches the phone. */
export const NO_REPLY = Symbol('NO_REPLY');

function matchRoute(route: string, { method, path }: RecordedRequest): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/\/:(\w+)/g, '/(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    pathParams: {},
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
  };
}

/** Answers the app's requests in process, below axios. A route without a reply answers 404. */
export class StandInServer {
  /** While false, the phone has a network but no request gets an answer. */
  isAnswering = true;
  private readonly routes: { route: string; reply: unknown }[] = [];
  private readonly requests: RecordedRequest[] = [];

  /** Sets the reply of a `route` such as `GET /members/:id`, replacing an earlier one. */
  on(route: string, reply: RouteHandler | object | symbol | null): this {
    this.routes.unshift({ route, reply });
    return this;
  }

  /** Sets a reply that `on` overrides, whichever is called first. */
  setDefault(route: string, reply: RouteHandler | object): this {
    this.routes.push({ route, reply });
    return this;
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const reply = this.isAnswering ? await this.handleRequest(parseRequest(config)) : NO_REPLY;
    if (reply === NO_REPLY) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response: AxiosResponse = { status: 200, statusText: '', headers: {}, config, data: reply };
    if (reply instanceof ErrorReply) {
      const errorResponse = { ...response, status: reply.status, data: reply.body };
      throw new AxiosError(`Status ${reply.status}`, AxiosError.ERR_BAD_REQUEST, config, null, errorResponse);
    }
    // The copy keeps Redux from freezing a test's own objects.
    return reply instanceof ArrayBuffer ? response : { ...response, data: JSON.parse(JSON.stringify(reply ?? null)) };
  };

  private handleRequest(request: RecordedRequest): unknown {
    this.requests.push(request);
    for (const { route, reply } of this.routes) {
      const pathParams = matchRoute(route, request);
      if (pathParams) {
        request.pathParams = pathParams;
        return typeof reply === 'function' ? reply(request) : reply;
      }
    }
    return replyWithError(404, 'not_found');
  }
}
