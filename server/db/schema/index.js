export * from "./accounts.js";
export * from "./auth.js";
export * from "./coach.js";
export * from "./community.js";
export * from "./history.js";
export * from "./relations.js";
