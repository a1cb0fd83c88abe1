import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

interface RecordedRequest {
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Handler = (request: RecordedRequest) => unknown;

/** Throw this from a handler to answer with an error. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
  }
}

/** Answers the app's HTTP requests. A route is a method and a path, such as `GET /feed`. */
export class FakeServer {
  readonly httpClient = axios.create({
    adapter: config => this.handleRequest(config),
  });
  private readonly handlers = new Map<string, Handler>();
  private readonly requests = new Map<string, RecordedRequest[]>();

  constructor(private readonly network: {isOnline: boolean}) {}

  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, body: unknown) {
    this.setHandler(route, () => body);
  }

  setError(
    route: string,
    status = 500,
    message = 'Error',
    field: string | null = null,
  ) {
    this.setHandler(route, () =>
      Promise.reject(new HttpError(status, message, field)),
    );
  }

  setPending(route: string) {
    this.setHandler(route, () => new Promise(() => {}));
  }

  getRequests(route: string) {
    return this.requests.get(route) ?? [];
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const handler = this.handlers.get(route);
    if (!this.network.isOnline || !handler) {
      throw new AxiosError(
        `no response for route=${route}`,
        AxiosError.ERR_NETWORK,
      );
    }
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body,
    };
    this.requests.set(route, [...this.getRequests(route), request]);

    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      return {...response, data: await handler(request)};
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, field, message} = error;
      throw new AxiosError(message, undefined, config, null, {
        ...response,
        status,
        data: {field, message},
      });
    }
  }
}
