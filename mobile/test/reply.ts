/** A reply that streams, as those of Expo's `fetch` do. */
export function reply(json) {
  const chunks = [new TextEncoder().encode(JSON.stringify(json))];
  const read = async () => ({ done: chunks.length === 0, value: chunks.shift() });
  return { ok: true, headers: new Map(), body: { getReader: () => ({ read }) } };
}
