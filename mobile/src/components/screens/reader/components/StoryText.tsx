import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/components/common/AppText';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useNarration } from '@/store/narration';
import { spokenWord } from '../spokenWord';

/** A phone larger than this has paper to spare under the picture, and fills it with larger letters. */
const SNUG_PHONE = { width: 335, height: 700 };

/** Highlights the word being read aloud, where the voice reports it. */
export function StoryText({
  isCurrent,
  size,
  ...props
}: AppTextProps & { isCurrent: boolean; size: number }): ReactElement {
  const { width, height, isTablet } = useScreenShape();
  const growth = isTablet ? 1 : Math.max(1, Math.min(width / SNUG_PHONE.width, height / SNUG_PHONE.height));
  const text = props.children;
  const charIndex = useNarration((narration) => (isCurrent && narration?.text === text ? narration.charIndex : null));
  return (
    <AppText
      {...props}
      size={Math.round(size * growth)}
      testID={isCurrent ? 'reader-text' : undefined}
      highlight={charIndex === null ? undefined : spokenWord(text, charIndex)}
    />
  );
}
