/** `get`, `post` and the rest return the reply's body and throw on an error; `send` returns the status too. */
export function clientFor(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ): Promise<{ status: number; body: any }> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const succeeding = (method: string) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  return {
    url,
    token,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    /** The status and code of a POST that should fail, such as "409 overpayment". */
    async refusal(path: string, body?: unknown, method = 'POST') {
      const reply = await send(method, path, body);
      return `${reply.status} ${reply.body.code}`;
    },
  };
}

export async function signIn(url: string, login: string, password: string) {
  const { token, user } = await clientFor(url).post('/auth/login', { login, password });
  return { ...clientFor(url, token), user, password };
}

export type Client = Awaited<ReturnType<typeof signIn>>;
