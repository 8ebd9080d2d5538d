import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/utils/database/schema.ts',
  out: './src/utils/database/migrations',
});
