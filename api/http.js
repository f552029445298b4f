const DEFAULT_TIMEOUT_MS = 15_000;

let serverUrl = "";

/** `code` is the server's, or "offline" with status 0 when no answer of ours came. */
export class ApiError extends Error {
  constructor(code, status = 0) {
    super(code);
    this.code = code;
    this.status = status;
  }
}

export function setServerUrl(url) {
  serverUrl = url.replace(/\/$/, "");
}

export function addressOf(path) {
  return serverUrl + path;
}

export async function request(method, path, { body, timeoutMs = DEFAULT_TIMEOUT_MS, token } = {}) {
  const { reply, status } = await exchange(path, timeoutMs, {
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    method,
  });
  if (status < 300) return reply;
  throw reply?.error?.code ? new ApiError(reply.error.code, status) : new ApiError("offline");
}

// A reply that is not JSON came from a Wi-Fi portal or a proxy, so it counts as no reply.
async function exchange(path, timeoutMs, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(addressOf(path), { ...options, signal: controller.signal });
    const { status } = response;
    return { reply: status === 204 ? null : await response.json(), status };
  } catch {
    throw new ApiError("offline");
  } finally {
    clearTimeout(timer);
  }
}
