import type { ApiError, ErrorCode } from '@/store/api/generated';

export const API_URL = 'https://api.kurinji.test';

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  account_suspended: 403,
  not_found: 404,
  internal: 500,
  unavailable: 503,
};

/** A method and a path, such as "GET /me". With a query string, it matches only that query. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface FakeRequest<Body = unknown> {
  route: string;
  query: Record<string, string>;
  body: Body;
  accessToken?: string;
  reportProgress: (fraction: number) => void;
}

type Handler<Body = unknown> = (request: FakeRequest<Body>) => unknown;

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

export function buildErrorResponse(code: ErrorCode, details?: Partial<ApiError>): FakeResponse {
  return new FakeResponse(STATUS_BY_CODE[code] ?? 422, { code, message: 'technical message', ...details });
}

/** The HTTP API. A test states the response of each route that it needs, and reads back the requests. */
export class FakeApi {
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  readonly unhandledRoutes: string[] = [];
  readonly refusedAccessTokens = new Set<string | undefined>();
  private readonly handlers = new Map<string, Handler>();

  /** `handler` returns a body or a FakeResponse, or a promise of one. */
  handle<Body>(route: Route, handler: Handler<Body>): void {
    this.handlers.set(route, handler as Handler);
  }

  respond(route: Route, body?: unknown): void {
    this.handle(route, () => body);
  }

  refuse(route: Route, code: ErrorCode, details?: Partial<ApiError>): void {
    this.respond(route, buildErrorResponse(code, details));
  }

  /** Leaves requests to `route` unanswered until the returned function is called. */
  defer(route: Route): (body?: unknown) => void {
    let resolveResponse: (body: unknown) => void;
    this.respond(route, new Promise((resolve) => (resolveResponse = resolve)));
    return (body) => resolveResponse(body);
  }

  listRequests(route: Route): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  listBodies(route: Route): unknown[] {
    return this.listRequests(route).map(({ body }) => body);
  }

  /** Resolves to null when the connection fails. */
  async receiveRequest(request: FakeRequest, search: string): Promise<FakeResponse | null> {
    if (!this.isReachable) return null;
    this.requests.push(request);
    if (this.refusedAccessTokens.has(request.accessToken)) return buildErrorResponse('unauthorized');

    const handler = this.handlers.get(request.route + search) ?? this.handlers.get(request.route);
    if (!handler) {
      this.unhandledRoutes.push(request.route);
      return buildErrorResponse('internal');
    }
    const result = await handler(request);
    return result instanceof FakeResponse ? result : new FakeResponse(result ? 200 : 204, result);
  }
}
