import * as v from 'valibot';
import { IsoTimeSchema } from '../common/dates';
import { FlybyRowSchema, rowOfVisitor, visitorOfRow } from '../visitors/flybyRow';
import { VisitorSchema } from '../visitors/visitor';

export const JOURNAL_KINDS = ['visitor', 'fact', 'sticker'] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];
const KindSchema = v.picklist(JOURNAL_KINDS);

export const DECORATIONS = ['heart', 'crown', 'bow', 'flower', 'rainbow', 'balloon'] as const;
export type Decoration = (typeof DECORATIONS)[number];

export const JournalEntrySchema = v.object({
  id: v.string(),
  kind: KindSchema,
  refId: v.string(),
  addedAt: IsoTimeSchema,
  decorationId: v.nullable(v.string()),
  /** A copy, because an asteroid leaves NASA's feed the day after it passes. */
  visitor: v.optional(VisitorSchema),
});
export type JournalEntry = v.InferOutput<typeof JournalEntrySchema>;

/** An entry as it is stored: no field names, and nothing that can be worked out again. */
export const JournalRowSchema = v.tuple([
  v.string(),
  KindSchema,
  v.string(),
  IsoTimeSchema,
  v.nullable(v.string()),
  v.nullable(FlybyRowSchema),
]);
export type JournalRow = v.InferOutput<typeof JournalRowSchema>;

export function rowOfEntry({ id, kind, refId, addedAt, decorationId, visitor }: JournalEntry): JournalRow {
  return [id, kind, refId, addedAt, decorationId, visitor ? rowOfVisitor(visitor) : null];
}

export function entryOfRow([id, kind, refId, addedAt, decorationId, flyby]: JournalRow): JournalEntry {
  return { id, kind, refId, addedAt, decorationId, ...(flyby && { visitor: visitorOfRow(flyby) }) };
}

/** `YYYY-MM`: the month whose record holds the entry. */
export function journalMonth(entry: JournalEntry): string {
  return entry.addedAt.slice(0, 7);
}

/**
 * The Journal has one entry for each visitor, fact and sticker: the first, unless only a later one is decorated.
 * A clock set back can put a new entry ahead of the one that the child decorated.
 */
export function withoutRepeats(entries: readonly JournalEntry[]): JournalEntry[] {
  const kept = new Map<string, JournalEntry>();
  for (const entry of entries) {
    const subject = `${entry.kind}:${entry.refId}`;
    const earlier = kept.get(subject);
    if (!earlier || (earlier.decorationId === null && entry.decorationId !== null)) kept.set(subject, entry);
  }
  return [...kept.values()];
}

export function decorationOf({ decorationId }: JournalEntry): Decoration | undefined {
  return DECORATIONS.find((decoration) => decoration === decorationId);
}

/** Puts a decoration on an entry, or takes it off if it is there. An entry that is not among `entries` yet joins them. */
export function toggleDecoration(
  entries: readonly JournalEntry[],
  target: JournalEntry,
  decoration: Decoration,
): JournalEntry[] {
  const isAmong = entries.some(({ id }) => id === target.id);
  return withoutRepeats(isAmong ? entries : [...entries, target]).map((entry) =>
    entry.id === target.id ? { ...entry, decorationId: entry.decorationId === decoration ? null : decoration } : entry,
  );
}
