import { chapterToRead, isFollowed, type Visitor } from '@space-visitors/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { chapterHref } from '@/hooks/navigation';
import { useScreenShape } from '@/hooks/useScreenShape';
import { explorer, useProgress } from '@/store';
import { useTranslate } from '@/store/language';

export function VisitorActions({ visitor }: { visitor: Visitor }): ReactElement {
  const t = useTranslate();
  const progress = useProgress();
  const isStarred = isFollowed(progress, visitor.id);
  const { isTablet, isShort } = useScreenShape();
  const textSize = isTablet ? 24 : isShort ? 17 : 20;
  return (
    <View style={styles.actions}>
      <ChunkyButton
        testID="follow"
        icon={isStarred ? 'star' : 'emptyStar'}
        tone={isStarred ? 'gold' : 'white'}
        label={t(isStarred ? 'visitor.unfollow' : 'visitor.follow')}
        textSize={textSize}
        onPress={() => void explorer().toggleFollow(visitor)}
        style={styles.action}
      />
      <ChunkyButton
        testID="visitor-read"
        icon="book"
        label={t('common.read')}
        textSize={textSize}
        onPress={() => router.push(chapterHref(chapterToRead(progress, visitor.animal)))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
