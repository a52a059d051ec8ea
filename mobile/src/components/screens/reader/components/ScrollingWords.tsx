import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/common/RoundButton';
import { TOUCH } from '@/constants/theme';
import { useMotion } from '@/hooks/useMotion';
import type { Box } from '../pageLayout';

const SLACK = 4;

interface ScrollingWordsProps {
  box: Box;
  /** The middle of a line to keep in view, measured from the top of the words. */
  followY?: number;
  children: ReactNode;
}

/** Enlarged text may not fit. Then an arrow shows that there is more, and the spoken word is kept in view. */
export function ScrollingWords({ box, followY, children }: ScrollingWordsProps): ReactElement {
  const { t } = useTranslation();
  const { isStill } = useMotion();
  const list = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setAtEnd] = useState(false);
  const overflows = contentHeight > box.height + SLACK;

  useEffect(() => {
    if (!overflows || followY === undefined) return;
    list.current?.scrollTo({ y: Math.max(0, followY - box.height * 0.4), animated: !isStill });
  }, [overflows, followY, box.height, isStill]);

  return (
    <View style={[styles.box, box]}>
      {/* Focusable, so that a keyboard can scroll. */}
      <ScrollView
        ref={list}
        testID="sheet-words"
        focusable
        contentContainerStyle={styles.words}
        onContentSizeChange={(_, height) => setContentHeight(height > box.height + SLACK ? height : 0)}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          offset.current = contentOffset.y;
          setAtEnd(contentOffset.y + box.height >= contentHeight - SLACK);
        }}
      >
        {children}
      </ScrollView>
      {overflows && !isAtEnd && (
        <RoundButton
          testID="more-words"
          icon="down"
          label={t('reader.more')}
          repeatable
          onPress={() => list.current?.scrollTo({ y: offset.current + box.height * 0.6, animated: !isStill })}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  words: { flexGrow: 1, justifyContent: 'center' },
  more: { position: 'absolute', bottom: -TOUCH / 4, alignSelf: 'center' },
});
