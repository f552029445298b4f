import { databaseBeside, DEV_DATABASE_URL } from "../../dev/server/database.js";

// The database outlives a run and only its owner can drop it, so each role has its own.
const roleName = new URL(DEV_DATABASE_URL).username.replace(/\W/g, "_");

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 4020);
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${SERVER_PORT + 1}`;
export const DATABASE_URL = databaseBeside(`leeward_e2e_${SERVER_PORT}_${roleName}`);
