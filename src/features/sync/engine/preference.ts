import { z } from 'zod';

import type { TranslationId } from '@/services/api/api-types';

import type { Viewport } from '../study-data';

import { getNextUpdatedAt } from './clock';
import { type Preferences, timestampSchema, translationIdSchema, viewportSchema } from './schemas';
import type { SyncApi } from './sync-api';
import {
  type CollectionContext,
  type LocalRecord,
  SyncedCollection,
  type Version,
} from './synced-collection';

const RECORD_ID = 'current';

type PreferenceVersion<T> = Version & { value: T };
type PreferenceRecord<T> = LocalRecord<PreferenceVersion<T>>;

interface PreferenceDefinition<T> {
  name: string;
  schema: z.ZodType<T>;
  /** The longest time between a save and its upload. */
  uploadDelayMs: number;
  toPreferences(value: T, updatedAt: string): Preferences;
  fromPreferences(preferences: Preferences): { value?: T; updatedAt?: string };
}

export const TRANSLATION: PreferenceDefinition<TranslationId> = {
  name: 'translation',
  schema: translationIdSchema,
  uploadDelayMs: 0,
  toPreferences: (value, updatedAt) => ({ translationId: value, translationUpdatedAt: updatedAt }),
  fromPreferences: (preferences) => ({
    value: preferences.translationId,
    updatedAt: preferences.translationUpdatedAt,
  }),
};

export const VIEWPORT: PreferenceDefinition<Viewport> = {
  name: 'viewport',
  schema: viewportSchema,
  // Saved after every gesture, so uploads are batched.
  uploadDelayMs: 30_000,
  toPreferences: (value, updatedAt) => ({ lastViewport: value, viewportUpdatedAt: updatedAt }),
  fromPreferences: (preferences) => ({
    value: preferences.lastViewport,
    updatedAt: preferences.viewportUpdatedAt,
  }),
};

/** One preference. Each has its own record and update time, so saving one never reverts another. */
export class Preference<T> extends SyncedCollection<PreferenceRecord<T>, T | null> {
  constructor(
    context: CollectionContext,
    private readonly definition: PreferenceDefinition<T>,
  ) {
    const version = z.object({
      id: z.string(),
      updatedAt: timestampSchema,
      value: definition.schema,
    });
    super(context, definition.name, z.object({ version, isDirty: z.boolean() }));
  }

  async save(input: T): Promise<void> {
    const value = this.definition.schema.parse(input);
    await this.editRecord(
      RECORD_ID,
      (current) => {
        const updatedAt = getNextUpdatedAt(this.context.clock, current?.version.updatedAt);
        return { version: { id: RECORD_ID, value, updatedAt }, isDirty: true };
      },
      this.definition.uploadDelayMs,
    );
  }

  async storePulledPreferences(preferences: Preferences): Promise<void> {
    const version = this.findVersion(preferences);
    if (version) await this.storePulledVersions([version]);
  }

  protected async uploadRecord(api: SyncApi, record: PreferenceRecord<T>): Promise<void> {
    const { value, updatedAt } = record.version;
    const response = await api.putPreferences(this.definition.toPreferences(value, updatedAt));
    await this.acknowledgeUpload(record, this.findVersion(response) ?? record.version);
  }

  protected createCleanRecord(version: PreferenceVersion<T>): PreferenceRecord<T> {
    return { version, isDirty: false };
  }

  protected createSnapshot(): T | null {
    return this.store.records.get(RECORD_ID)?.version.value ?? null;
  }

  private findVersion(preferences: Preferences): PreferenceVersion<T> | undefined {
    const { value, updatedAt } = this.definition.fromPreferences(preferences);
    if (value === undefined || updatedAt === undefined) return undefined;
    return { id: RECORD_ID, value, updatedAt };
  }
}
