interface ErrorBody {
  error: { message: string; status?: string };
}

export class BackendError extends Error {
  /** A callable's canonical error code, such as `UNAUTHENTICATED` or `INVALID_ARGUMENT`. */
  readonly status: string | undefined;

  constructor(message: string, status?: string) {
    super(message);
    this.status = status;
  }
}

interface JsonRequest {
  method: 'POST' | 'PATCH';
  body: unknown;
  bearerToken?: string;
}

/** Sends a JSON request to an emulator, and rejects with a `BackendError` on an error response. */
export async function requestJson<Result>(
  url: string,
  { method, body, bearerToken }: JsonRequest,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      // An emulator closes an idle socket after 5 s, which a blocked event loop does not see before it reuses it.
      Connection: 'close',
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (response.ok) return (await response.json()) as Result;

  const summary = `${method} ${url} returned ${response.status}`;
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new BackendError(`${summary}: ${await response.text()}`);
  }
  const { error } = (await response.json()) as ErrorBody;
  throw new BackendError(`${summary}: ${error.message}`, error.status);
}
