import * as v from 'valibot';

/** What one child has chosen or been shown. */
export const PreferencesSchema = v.object({
  guideSeen: v.optional(v.boolean(), false),
  readToMe: v.optional(v.boolean(), false),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.getDefaults(PreferencesSchema);
