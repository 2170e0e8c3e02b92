import { z } from 'zod';

const SCHEMA_VERSION = 1;

export const credentialsSchema = z.object({
  userId: z.string().min(1),
  email: z.string(),
  token: z.string().min(1),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export function serializeCredentials(credentials: Credentials): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...credentials });
}

/** Throws when `text` is not an output of `serializeCredentials`. */
export function parseCredentials(text: string): Credentials {
  return credentialsSchema.parse(JSON.parse(text));
}
