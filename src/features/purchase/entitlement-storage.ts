import { z } from 'zod';

import { getUserKeyPrefix } from '@/features/account/user-storage';
import type { KeyValueStorage } from '@/services/key-value-storage';

const SCHEMA_VERSION = 1;

export const entitlementStatusSchema = z.enum(['none', 'pending', 'active', 'refunded']);

const storedEntitlementSchema = z.object({
  status: entitlementStatusSchema,
  pendingReceipt: z.object({ billingProvider: z.string(), receipt: z.string() }).nullable(),
});

/** The server's last answer, and the receipt that it has neither confirmed nor rejected. */
export type StoredEntitlement = z.infer<typeof storedEntitlementSchema>;

function getStorageKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}entitlement`;
}

/** Resolves to null when the record is absent or malformed, and rejects when storage fails. */
export async function readEntitlement(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredEntitlement | null> {
  const text = await storage.getItem(getStorageKey(userId));
  try {
    return storedEntitlementSchema.nullable().parse(JSON.parse(text ?? 'null'));
  } catch {
    return null;
  }
}

export function writeEntitlement(
  storage: KeyValueStorage,
  userId: string,
  { status, pendingReceipt }: StoredEntitlement,
): Promise<void> {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, status, pendingReceipt });
  return storage.setItem(getStorageKey(userId), text);
}
