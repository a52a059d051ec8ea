import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';

const CARD_EDGES = 10;
const SQUARE_LETTERS = /[\u3000-\uD7AF]/;

/** The longest few names are set smaller, so that no word breaks. */
export function CardName({ name, cardWidth }: { name: string; cardWidth: number }): ReactElement {
  const { isTablet } = useScreenShape();
  const longestWord = Math.max(...name.split(' ').map((word) => word.length));
  const ems = longestWord * (SQUARE_LETTERS.test(name) ? 1 : 0.56) * useTextScale();
  const size = Math.min(isTablet ? 21 : 16, Math.floor((cardWidth - CARD_EDGES) / ems));
  return (
    <AppText font="title" size={size} centred style={BROWSER_LAYOUT.merged}>
      {name}
    </AppText>
  );
}
