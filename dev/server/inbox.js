import { parseEmail } from "@leeward/rules/signIn";
import { Router } from "express";
import { ApiError } from "../../server/http/errors.js";

const LOOPBACK = /^(::1|(::ffff:)?127\..+)$/;

/** Stands in for the mail server: keeps the newest mail to each address. */
export function createInbox(onMail) {
  const newest = new Map();
  return {
    newestTo: (address) => newest.get(parseEmail(address)),
    async send(mail) {
      newest.set(mail.to, mail);
      onMail?.(mail);
    },
  };
}

export function codeIn({ text }) {
  return text.match(/\d{6}/)[0];
}

/** `GET /dev/mail?to=ADDRESS`, for callers on this computer only. */
export function serveInbox(inbox) {
  return Router().get("/dev/mail", (request, response, next) => {
    const mail =
      LOOPBACK.test(request.socket.remoteAddress) && inbox.newestTo(String(request.query.to));
    if (mail) response.json({ text: mail.text });
    else next(new ApiError("not_found"));
  });
}
