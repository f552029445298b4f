import { givenValues } from "../db/statements.js";
import { id, period } from "../http/fields.js";
import { HISTORY } from "./kinds.js";
import { listRoute } from "./lists.js";
import { recordSaver } from "./revisions.js";

export const attemptRoutes = [
  listRoute("/attempts", HISTORY.attempts),
  {
    method: "post",
    path: "/attempts",
    access: "signedIn",
    body: period({ id }),
    handle: recordSaver(HISTORY.attempts, { values: givenValues("startedAt", "endedAt") }),
  },
];
