import type { FakeApi, FakeResponse } from './FakeApi';

function parseBody(body: string | FormData | null): unknown {
  if (body instanceof FormData)
    return { clientId: body.getAll('clientId')[0], image: body.getAll('image')[0] };
  return body ? JSON.parse(body) : undefined;
}

/** Returns the part of XMLHttpRequest that uploads and React Native's fetch use, connected to `api`. */
export function createXMLHttpRequestClass(api: FakeApi) {
  return class FakeXMLHttpRequest {
    status = 0;
    response: unknown = null;
    responseType = '';
    timeout = 0;
    upload: { onprogress?: (event: { loaded: number; total: number }) => void } = {};
    onload?: () => void;
    onerror?: () => void;
    onabort?: () => void;
    ontimeout?: () => void;
    onloadend?: () => void;
    private method = '';
    private url = '';
    private accessToken?: string;
    private isFinished = false;

    open(method: string, url: string) {
      this.method = method;
      this.url = url;
    }

    setRequestHeader(name: string, value: string) {
      if (name.toLowerCase() === 'authorization') this.accessToken = value.replace('Bearer ', '');
    }

    getAllResponseHeaders() {
      return '';
    }

    send(body: string | FormData | null) {
      const { pathname, search, searchParams } = new URL(this.url);
      const request = {
        route: `${this.method} ${pathname}`,
        query: Object.fromEntries(searchParams),
        body: parseBody(body),
        accessToken: this.accessToken,
        reportProgress: (fraction: number) => this.upload.onprogress?.({ loaded: fraction, total: 1 }),
      };
      if (this.timeout > 0) setTimeout(() => this.finishRequest(this.ontimeout), this.timeout);
      void api.receiveRequest(request, search).then((response) => this.receiveResponse(response));
    }

    abort() {
      this.finishRequest(this.onabort);
    }

    private receiveResponse(response: FakeResponse | null) {
      if (!response) return this.finishRequest(this.onerror);
      const { status, body = '' } = response;
      const isVerbatim =
        this.responseType === 'json' || typeof body === 'string' || body instanceof ArrayBuffer;
      this.status = status;
      this.response = isVerbatim ? body : JSON.stringify(body);
      this.finishRequest(this.onload);
    }

    private finishRequest(listener: (() => void) | undefined) {
      if (this.isFinished) return;
      this.isFinished = true;
      listener?.();
      this.onloadend?.();
    }
  };
}
