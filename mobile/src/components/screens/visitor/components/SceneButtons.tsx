import type { Visitor } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PAPER } from '@/components/common/PaperCard';
import { Squashy } from '@/components/common/Squashy';
import { COLOURS, OUTLINE, TOUCH } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useTextScale } from '@/hooks/useTextScale';
import { useTranslate } from '@/store/language';
import { TOPICS, type Topic } from '../visitorWords';
import { TopicPicture } from './TopicPicture';

interface SceneButtonsProps {
  visitor: Visitor;
  picked: Topic;
  onPick: (topic: Topic) => void;
}

export function SceneButtons({ visitor, picked, onPick }: SceneButtonsProps): ReactElement {
  const t = useTranslate();
  const { isTablet, isShort, width } = useScreenShape();
  // Enlarged words do not fit four abreast. The pictures stay, and the facts name the scene.
  const hasWords = useTextScale() <= (isTablet ? 1.3 : 1.1);
  const picture = isTablet ? 46 : isShort && hasWords ? 25 : 32;
  return (
    <View role="tablist" style={styles.row}>
      {TOPICS.map((topic) => (
        <Squashy
          key={topic}
          testID={`stage-${topic}`}
          role="tab"
          aria-selected={topic === picked}
          label={t(`visitor.stage.${topic}`)}
          onPress={() => onPick(topic)}
          style={[styles.button, topic === picked && styles.picked]}
        >
          <TopicPicture topic={topic} visitor={visitor} height={picture} />
          {hasWords && (
            <AppText font="title" size={isTablet ? 19 : width < 380 || isShort ? 12 : 14} centred>
              {t(`visitor.stage.${topic}`)}
            </AppText>
          )}
        </Squashy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  button: {
    ...PAPER,
    flex: 1,
    minHeight: TOUCH + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 4,
    borderRadius: 16,
  },
  // Pressed in, as well as gold.
  picked: {
    marginTop: PAPER.borderBottomWidth - OUTLINE,
    minHeight: TOUCH,
    borderBottomWidth: OUTLINE,
    backgroundColor: COLOURS.gold,
  },
});
