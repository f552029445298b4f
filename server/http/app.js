import express from "express";
import helmet from "helmet";
import { admit, bearerTokenOf } from "../auth/access.js";
import { ApiError, explainFailure } from "./errors.js";
import { readInput } from "./fields.js";
import { networkOf } from "./rateLimits.js";

const readJson = express.json({ inflate: false, limit: "64kb" });

// Every response is JSON, so the default headers that apply only to HTML documents are left out.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
    useDefaults: false,
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/**
 * Serves a table of routes. Each is `{method, path, access, handle}`, with a zod schema for each
 * of `body`, `params` and `query` that it reads, and a `networkLimit` if it is costly and public.
 * `handle(input, context)` gives the reply's JSON, or nothing for a 204.
 */
export function createApp(routes, context, middleware) {
  const app = express();
  app.disable("etag");
  app.disable("x-powered-by");
  app.set("trust proxy", context.settings.trustedProxies);
  app.use(...middleware, setSecurityHeaders, forbidCaching);

  for (const route of routes) {
    app[route.method](route.path, route.body ? [readJson] : [], serve(route, context));
  }

  app.use(() => {
    throw new ApiError("not_found");
  });
  // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
  app.use((error, request, response, next) => {
    const failure = explainFailure(error, context.log, `${request.method} ${request.route?.path}`);
    if (failure.retryAfterSeconds) response.set("Retry-After", failure.retryAfterSeconds);
    response.status(failure.status).json(failure);
  });
  return app;
}

function serve({ access, body, handle, networkLimit, params, query }, context) {
  return async (request, response) => {
    const input = {
      caller: access === "public" ? null : await admit(context.db, bearerTokenOf(request), access),
      params: params && readInput(params, request.params),
      query: query && readInput(query, request.query),
      body: body && readInput(body, request.body ?? emptyBodyOf(request)),
    };
    if (networkLimit) await context.limit(networkLimit, networkOf(request.ip));

    const reply = await handle(input, context);
    if (reply === undefined) response.status(204).end();
    else response.json(reply);
  };
}

/** A body that is not JSON must be refused, or a write would be acknowledged and not made. */
function emptyBodyOf({ headers }) {
  if (!headers["transfer-encoding"] && !Number(headers["content-length"])) return {};
  throw new ApiError("invalid_input", { message: "body: must be sent as application/json" });
}

function forbidCaching(request, response, next) {
  response.setHeader("Cache-Control", "no-store");
  next();
}
