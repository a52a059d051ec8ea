import * as v from 'valibot';

/** An explorer is only a number, which stands for a picture and a colour. */
export const EXPLORER_NUMBERS = [1, 2, 3, 4] as const;
export const ExplorerNumberSchema = v.picklist(EXPLORER_NUMBERS);
export type ExplorerNumber = v.InferOutput<typeof ExplorerNumberSchema>;

export const ExplorerListSchema = v.object({
  numbers: v.pipe(v.array(ExplorerNumberSchema), v.nonEmpty()),
  lastPicked: ExplorerNumberSchema,
  /** Removed, but not yet erased. Only these are ever erased, so a damaged list costs no child their records. */
  removed: v.array(ExplorerNumberSchema),
});
export type ExplorerList = v.InferOutput<typeof ExplorerListSchema>;

export const ONE_EXPLORER: ExplorerList = { numbers: [1], lastPicked: 1, removed: [] };

export function freeExplorerNumber({ numbers }: ExplorerList): ExplorerNumber | undefined {
  return EXPLORER_NUMBERS.find((number) => !numbers.includes(number));
}

export function addExplorers(list: ExplorerList, added: readonly ExplorerNumber[]): ExplorerList {
  return { ...list, numbers: EXPLORER_NUMBERS.filter((number) => [...list.numbers, ...added].includes(number)) };
}

/** The last explorer stays. */
export function removeExplorer(list: ExplorerList, removed: ExplorerNumber): ExplorerList {
  const numbers = list.numbers.filter((number) => number !== removed);
  if (numbers.length === 0 || numbers.length === list.numbers.length) return list;
  const shorter = { ...list, numbers, removed: [...list.removed, removed] };
  return { ...shorter, lastPicked: explorerToOpen(shorter) };
}

export function explorerToOpen({ numbers, lastPicked }: ExplorerList): ExplorerNumber {
  return numbers.includes(lastPicked) ? lastPicked : numbers[0]!;
}
