import { childName, type VisitorEntry } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { VisitorBadge } from '@/components/common/VisitorBadge';
import { useNow } from '@/hooks/useNow';
import { useScreenShape } from '@/hooks/useScreenShape';
import { whereNowText } from '@/i18n/phrases';
import { useLanguage, useTranslate } from '@/store/language';
import { EntryCard, type EntryProps } from './EntryCard';
import { Portrait } from './Portrait';

export function FollowedCard(props: EntryProps<VisitorEntry>): ReactElement {
  const t = useTranslate();
  const { isTablet } = useScreenShape();
  const { visitor } = props.entry;
  const name = childName(visitor, useLanguage());
  const whereNow = whereNowText(t, visitor, useNow());
  return (
    <EntryCard {...props} testID={`followed-${visitor.id}`} label={[name, whereNow, t('radar.followed')].join(', ')}>
      <Portrait
        picture={<VisitorBadge visitor={visitor} size={isTablet ? 96 : 72} isStarred markSize={28} />}
        title={name}
        fact={whereNow}
      />
    </EntryCard>
  );
}
