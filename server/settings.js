import { z } from "zod";

export const DEFAULT_PORT = 4000;

const FINGERPRINT = /^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i;

const environment = z
  .object({
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(",").map((item) => item.trim()))
      .refine(
        (list) => list.every((item) => FINGERPRINT.test(item)),
        "must be SHA-256 fingerprints (AB:CD:...) with commas between them",
      )
      .default([]),
    ANDROID_PACKAGE: z.string().optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\..+/, "must be TEAMID.bundle.id")
      .optional(),
    CONTACT_EMAIL: z.email("must be an e-mail address"),
    DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
    HASH_SECRET: z.string().min(32, "must be 32 characters or more"),
    HOST: z.string().default("127.0.0.1"),
    IP_LIMIT_PER_HOUR: wholeNumber(1, 1e9).default(100),
    LOG_LEVEL: z
      .enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent")
      .default("info"),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
    MODEL_API_KEY: z.string().optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_URL: address(/^https?$/, "http:// or https://").optional(),
    PASSKEY_DOMAIN: z
      .hostname("must be a domain name alone, such as api.example.com")
      .toLowerCase(),
    PASSKEY_ORIGIN: address(/^https?$/, "http:// or https://").optional(),
    PORT: wholeNumber(0, 65535).default(DEFAULT_PORT),
    SMTP_URL: address(/^smtps?$/, "smtp:// or smtps://"),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  })
  .refine((env) => Boolean(env.ANDROID_PACKAGE) === env.ANDROID_CERT_FINGERPRINTS.length > 0, {
    error: "ANDROID_PACKAGE and ANDROID_CERT_FINGERPRINTS must be set together",
  });

export class SettingsError extends Error {}

/** Reads the server's settings from environment variables, and names every one that is wrong. */
export function readSettings(variables) {
  const filled = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data: env, error } = environment.safeParse(filled);
  if (error) {
    const faults = error.issues.map(({ message, path: [name] }) =>
      name ? `${name} ${name in filled ? message : "is not set"}` : message,
    );
    throw new SettingsError(`Check the settings: ${faults.join("; ")}.`);
  }

  return {
    contactEmail: env.CONTACT_EMAIL,
    database: { poolSize: env.DATABASE_POOL_SIZE, url: env.DATABASE_URL },
    hashSecret: env.HASH_SECRET,
    host: env.HOST,
    ipLimitPerHour: env.IP_LIMIT_PER_HOUR,
    logLevel: env.LOG_LEVEL,
    mail: { from: env.MAIL_FROM, url: env.SMTP_URL },
    model: env.MODEL_URL
      ? { apiKey: env.MODEL_API_KEY, name: env.MODEL_NAME, url: env.MODEL_URL }
      : null,
    passkeys: {
      androidFingerprints: env.ANDROID_CERT_FINGERPRINTS,
      androidPackage: env.ANDROID_PACKAGE,
      appleAppId: env.APPLE_APP_ID,
      domain: env.PASSKEY_DOMAIN,
      origin: new URL(env.PASSKEY_ORIGIN ?? `https://${env.PASSKEY_DOMAIN}`).origin,
    },
    port: env.PORT,
    trustedProxies: env.TRUSTED_PROXIES,
  };
}

function address(protocol, start) {
  return z.url({ error: `must be an address that starts with ${start}`, protocol });
}

function wholeNumber(lowest, highest) {
  const error = `must be a whole number from ${lowest} to ${highest}`;
  return z.coerce.number(error).int(error).min(lowest, error).max(highest, error);
}
