import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/components/common/AppText';
import { COLOURS } from '@/constants/theme';

/** A number or a word that is part of a scene's picture, and so keeps its size. The facts say the same in full. */
export function StageText({ size = 14, ...props }: AppTextProps): ReactElement {
  return <AppText font="title" colour={COLOURS.gold} centred maxScale={1} size={Math.round(size)} {...props} />;
}
