import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/common/RoundButton';
import type { Box } from '@/constants/box';
import { COLOURS, TOUCH } from '@/constants/theme';
import { useMoreBelow } from '@/hooks/useMoreBelow';
import { useMotion } from '@/hooks/useMotion';
import { useTranslate } from '@/store/language';

interface ScrollingWordsProps {
  box: Box;
  /** The middle of a line to keep in view, measured from the top of the words. */
  followY?: number;
  children: ReactNode;
}

/** Enlarged text may not fit. Then an arrow shows that there is more, and the spoken word is kept in view. */
export function ScrollingWords({ box, followY, children }: ScrollingWordsProps): ReactElement {
  const t = useTranslate();
  const { isStill } = useMotion();
  const list = useRef<ScrollView>(null);
  const { listProps, hasMore, showMore } = useMoreBelow(list);

  useEffect(() => {
    if (followY === undefined) return;
    list.current?.scrollTo({ y: Math.max(0, followY - box.height * 0.4), animated: !isStill });
  }, [followY, box.height, isStill]);

  return (
    <View style={[styles.box, box]}>
      {/* Focusable, so that a keyboard can scroll. */}
      <ScrollView ref={list} testID="sheet-words" focusable contentContainerStyle={styles.words} {...listProps}>
        {children}
      </ScrollView>
      {hasMore && (
        <RoundButton
          testID="more-words"
          icon="down"
          label={t('reader.more')}
          repeatable
          onPress={showMore}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', backgroundColor: COLOURS.paper },
  words: { flexGrow: 1, justifyContent: 'center' },
  more: { position: 'absolute', bottom: -TOUCH / 4, alignSelf: 'center' },
});
