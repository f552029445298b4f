import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

/** A passkey in software. Like those that phones sync, it always counts zero. */
export function createAuthenticator(usualOrigin) {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const rawId = randomBytes(32);

  function credential(parts) {
    const id = rawId.toString("base64url");
    const encoded = Object.entries(parts).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString("base64url"),
    ]);
    return {
      clientExtensionResults: {},
      id,
      rawId: id,
      response: Object.fromEntries(encoded),
      type: "public-key",
    };
  }

  return {
    create({ challenge, rp }, origin = usualOrigin) {
      const authData = Buffer.concat([
        authenticatorData(rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        coseKeyOf(publicKey),
      ]);
      const attestation = new Map(Object.entries({ attStmt: new Map(), authData, fmt: "none" }));
      return credential({
        attestationObject: isoCBOR.encode(attestation),
        clientDataJSON: JSON.stringify({ challenge, origin, type: "webauthn.create" }),
      });
    },

    get({ challenge, rpId }, origin = usualOrigin) {
      const clientDataJSON = JSON.stringify({ challenge, origin, type: "webauthn.get" });
      const data = authenticatorData(rpId, PRESENT_AND_VERIFIED);
      const signed = Buffer.concat([data, hash("sha256", clientDataJSON, "buffer")]);
      return credential({
        authenticatorData: data,
        clientDataJSON,
        signature: sign("sha256", signed, privateKey),
      });
    },
  };
}

export async function addPasskey(client, origin) {
  const authenticator = createAuthenticator(origin);
  const response = authenticator.create(await client.post("/auth/passkey/register-options"));
  return { ...authenticator, ...(await client.post("/auth/passkey/register", { response })) };
}

function authenticatorData(rpId, flags) {
  return Buffer.concat([hash("sha256", rpId, "buffer"), Buffer.from([flags, 0, 0, 0, 0])]);
}

// COSE's numbers for: an elliptic-curve key, ES256, P-256, x and y.
function coseKeyOf(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  const key = new Map().set(1, 2).set(3, -7).set(-1, 1);
  return isoCBOR.encode(
    key.set(-2, Buffer.from(x, "base64url")).set(-3, Buffer.from(y, "base64url")),
  );
}
