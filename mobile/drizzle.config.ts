import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./src/lib/database/schema.ts",
  out: "./src/lib/database/migrations",
});
