import { SECOND_MS } from "@leeward/rules/time";
import nodemailer from "nodemailer";

const PATIENCE_MS = 10 * SECOND_MS;

export function createSmtpMail({ from, url }) {
  const transport = nodemailer.createTransport({
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
    url,
  });

  return {
    async send({ subject, text, to }) {
      // As an object, the address is taken whole and never parsed as a list.
      await transport.sendMail({ from, subject, text, to: { address: to } });
    },
  };
}
