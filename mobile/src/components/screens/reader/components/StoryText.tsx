import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/components/common/AppText';
import { useNarration } from '@/store/narration';
import { spokenWord } from '../spokenWord';

/** Highlights the word being read aloud, where the voice reports it. */
export function StoryText({ isCurrent, ...props }: AppTextProps & { isCurrent: boolean }): ReactElement {
  const text = props.children;
  const charIndex = useNarration((narration) => (isCurrent && narration?.text === text ? narration.charIndex : null));
  return (
    <AppText
      {...props}
      testID={isCurrent ? 'reader-text' : undefined}
      highlight={charIndex === null ? undefined : spokenWord(text, charIndex)}
    />
  );
}
