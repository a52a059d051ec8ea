import { fitBeforeCaret } from '@space-visitors/domain';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Cuts what was just typed or pasted past the limit, in the field itself so that the caret stays. A composition ends first. */
export function useCutToLimit(field: RefObject<TextInput | null>, onCut: (text: string) => void): void {
  const report = useEffectEvent(onCut);
  useEffect(() => {
    const input = field.current as unknown as HTMLTextAreaElement;
    function cut(event: Event): void {
      if (event instanceof InputEvent && event.isComposing) return;
      const { value, selectionEnd: caret } = input;
      const kept = fitBeforeCaret([...splitGraphemes(value.slice(0, caret))], [...splitGraphemes(value.slice(caret))]);
      if (kept.length === caret) return;
      input.setRangeText('', kept.length, caret, 'start');
      report(input.value);
    }
    const listening = new AbortController();
    for (const type of ['input', 'compositionend']) input.addEventListener(type, cut, { signal: listening.signal });
    return () => listening.abort();
  }, [field]);
}
