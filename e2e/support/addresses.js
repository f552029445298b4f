import { databaseBeside } from "../../dev/server/database.js";

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 4020);
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${SERVER_PORT + 1}`;
export const DATABASE_URL = databaseBeside(`leeward_e2e_${SERVER_PORT}`);
