import { ApiError } from "../http/errors.js";

/** The files by which iOS and Android learn that the app may use this domain's passkeys. */
export const wellKnownRoutes = [
  {
    method: "get",
    path: "/.well-known/apple-app-site-association",
    access: "public",
    handle: describeAppleApp,
  },
  {
    method: "get",
    path: "/.well-known/assetlinks.json",
    access: "public",
    handle: describeAndroidApp,
  },
];

/** iOS answers as the domain's web origin, and Android as the app's signing certificate. */
export function passkeyOrigins({ androidFingerprints, origin }) {
  const certificates = androidFingerprints.map((fingerprint) =>
    Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url"),
  );
  return [origin, ...certificates.map((certificate) => `android:apk-key-hash:${certificate}`)];
}

function describeAppleApp(input, { settings }) {
  const { appleAppId } = settings.passkeys;
  if (!appleAppId) throw new ApiError("not_found");
  return { webcredentials: { apps: [appleAppId] } };
}

function describeAndroidApp(input, { settings }) {
  const { androidFingerprints, androidPackage } = settings.passkeys;
  if (!androidPackage) throw new ApiError("not_found");
  return [
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints.map((print) => print.toUpperCase()),
      },
    },
  ];
}
