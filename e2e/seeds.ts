import {
  ALL_CHAPTERS,
  chapterKey,
  DEFAULT_SETTINGS,
  NEW_PROGRESS,
  NEW_SHIELD_RECORD,
  rowOfEntry,
  SAMPLE_VISITORS,
} from '@space-visitors/domain';

const DEFAULTS = { progress: NEW_PROGRESS, settings: DEFAULT_SETTINGS, shield: NEW_SHIELD_RECORD };

/** Stores saved records by name before the app loads. A reload keeps whatever the app has changed since. */
export async function seed(page, records) {
  const whole = Object.entries(records).map(([name, data]) => [
    name,
    name in DEFAULTS ? { ...DEFAULTS[name], ...data } : data,
  ]);
  await page.addInitScript((whole) => {
    for (const [name, data] of whole) {
      localStorage[`space-visitors/${name}`] ??= JSON.stringify({ format: 2, data });
    }
  }, whole);
}

/** A Journal's monthly records: the given `[kind, refId]` entries, then visitors `v0`, `v1` and so on, ten a day. */
export function journalRecords(visitorCount, others = []) {
  const records = {};
  const subjects = [...others, ...Array.from({ length: visitorCount }, (_, i) => ['visitor', `v${i}`])];
  subjects.forEach(([kind, refId], i) => {
    const addedAt = new Date(Date.parse('2025-01-01') + i * 8_640_000).toISOString();
    const visitor = kind === 'visitor' ? { ...SAMPLE_VISITORS[i % SAMPLE_VISITORS.length], id: refId } : undefined;
    const row = rowOfEntry({ id: `entry-${i}`, kind, refId, addedAt, decorationId: null, visitor });
    (records[`journal/${addedAt.slice(0, 7)}`] ??= []).push(row);
  });
  return records;
}

/** Progress with every chapter open, and read but for the given keys. */
export function everyChapterRead(...unread) {
  const unlockedAt = Object.fromEntries(ALL_CHAPTERS.map((chapter) => [chapterKey(chapter), '2026-01-01T00:00:00Z']));
  return {
    unlockedAt,
    readAt: Object.fromEntries(Object.entries(unlockedAt).filter(([key]) => !unread.includes(key))),
  };
}
