import { useExplorerList } from '@/store';

/** Whether the device has several explorers. With one, a child sees nothing of them. */
export function useIsShared(): boolean {
  return useExplorerList((list) => list.numbers.length > 1);
}
