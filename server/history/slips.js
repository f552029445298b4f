import { TEXT_LIMITS } from "@leeward/rules/limits";
import { z } from "zod";
import { givenValues } from "../db/statements.js";
import { byId, id, nullableText, pastInstant } from "../http/fields.js";
import { HISTORY } from "./kinds.js";
import { listRoute } from "./lists.js";
import { recordChanger, recordEraser, recordSaver } from "./revisions.js";

const note = nullableText(TEXT_LIMITS.slipNote);

export const slipRoutes = [
  listRoute("/slips", HISTORY.slips),
  {
    method: "post",
    path: "/slips",
    access: "signedIn",
    body: z.object({ at: pastInstant, id, note: note.default(null) }),
    handle: recordSaver(HISTORY.slips, { values: givenValues("at", "note") }),
  },
  {
    method: "put",
    path: "/slips/:id",
    access: "signedIn",
    params: byId,
    body: z.object({ note }),
    handle: recordChanger("change_slip_note", HISTORY.slips, givenValues("note")),
  },
  {
    method: "delete",
    path: "/slips/:id",
    access: "signedIn",
    params: byId,
    handle: recordEraser(HISTORY.slips),
  },
];
