let tokenService;
let known;

export function setTokenService(sessionToken) {
  tokenService = sessionToken;
  known = undefined;
}

/** The token is kept with its account's id, so it can never be sent for another account. */
export async function readToken(accountId) {
  if (known === undefined) {
    const stored = JSON.parse(await tokenService.read());
    if (known === undefined) known = stored;
  }
  return known?.accountId === accountId ? known.token : null;
}

export async function keepToken(accountId, token) {
  await tokenService.write(JSON.stringify({ accountId, token }));
  known = { accountId, token };
}

export async function forgetToken() {
  known = null;
  await tokenService.clear();
}
