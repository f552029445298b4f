import { defineConfig } from "drizzle-kit";

export default defineConfig({
  casing: "snake_case",
  dialect: "postgresql",
  out: "./db/migrations",
  schema: "./db/schema/index.js",
});
