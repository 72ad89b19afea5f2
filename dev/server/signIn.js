/**
 * Returns `request(method, path, body)` for `backend`, authenticated if `token` is given. A FormData
 * body is sent as multipart and any other as JSON. It resolves, for every status, to
 * `{status, headers, body}`, where `body` is parsed JSON, a Buffer, or undefined if empty.
 */
export const createRequester = (backend, token) => async (method, path, body) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${backend.url}${path}`, {
    method: method.toUpperCase(),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, headers: response.headers, body: await readBody(response) };
};

async function readBody(response) {
  if (response.headers.get('content-type')?.startsWith('application/json')) return response.json();
  const bytes = Buffer.from(await response.arrayBuffer());
  return bytes.length > 0 ? bytes : undefined;
}

/**
 * Signs in through the real flow, reading the code from the inbox of `backend`. `role`,
 * `displayName`, `language` and `timeZone` apply to a new account; `email` defaults to a new one.
 * @returns {Promise<{token: string, user: object, request: Function}>} see `createRequester`
 */
export async function signIn(backend, options = {}) {
  const { email = `${crypto.randomUUID()}@example.com`, language = 'en', ...account } = options;

  async function postJson(path, requestBody) {
    const { status, body } = await createRequester(backend)('POST', path, requestBody);
    if (status >= 400) throw new Error(`POST ${path} returned ${status}: ${body.error.message}`);
    return body;
  }

  await postJson('/auth/code', { email, language });
  const code = backend.inbox.findLatestCode(email);
  const { token, user } = await postJson('/auth/verify', { email, code, ...account });
  return { token, user, request: createRequester(backend, token) };
}
