/**
 * What an entry hands to the app. docs/architecture.md gives each method's contract. An optional
 * service may be null, and the app then says that it is unavailable or leaves it out.
 */
const INTERFACES = {
  billing: { methods: ["getEntitlement", "getPlans", "purchase", "restore"], optional: true },
  lock: { methods: ["authenticate", "isAvailable"] },
  passkeys: { methods: ["create", "get", "isSupported"], optional: true },
  push: {
    methods: ["cancel", "getPermission", "onOpen", "register", "requestPermission", "schedule"],
  },
  recordings: {
    methods: [
      "getPermission",
      "listRecordings",
      "locate",
      "recordAudio",
      "recordVideo",
      "remove",
      "removeAll",
      "requestPermission",
    ],
  },
  sessionToken: { methods: ["clear", "read", "write"] },
  sharing: { methods: ["discardCopies", "shareJson"] },
};

export function defineServices(services) {
  if (!services.serverUrl) throw new Error("The app needs its server's address");
  for (const [name, { methods, optional }] of Object.entries(INTERFACES)) {
    if (optional && services[name] === null) continue;
    const missing = methods.find((method) => typeof services[name]?.[method] !== "function");
    if (missing) throw new Error(`The ${name} service lacks ${missing}()`);
  }
  return services;
}
