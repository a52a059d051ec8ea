import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Icon } from '@/components/common/Icon';
import { Moving } from '@/components/common/Moving';
import { Speaker } from '@/components/common/SpeakerButton';
import { PULSE } from '@/constants/keyframes';
import { TOUCH } from '@/constants/theme';
import type { Narrator } from '@/hooks/useNarrator';
import { useTranslate } from '@/store/language';

/** A hand points at a big speaker until it is tapped, and then it is the speaker that every screen has. */
export function ReadToMeOffer({ narrator }: { narrator: Narrator }): ReactElement | null {
  const t = useTranslate();
  if (!narrator.hasVoice) return null;
  return (
    <View style={styles.place}>
      {narrator.isOn ? (
        <Speaker narrator={narrator} />
      ) : (
        <>
          <ChunkyButton
            testID="speaker"
            icon="speaker"
            tone="gold"
            label={t('common.readToMe')}
            onPress={narrator.switchOn}
            style={styles.offer}
          />
          <Moving keyframes={PULSE} ms={1100} style={styles.hand}>
            <Icon name="hand" size={44} style={styles.pointing} />
          </Moving>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center', maxWidth: '100%', minHeight: TOUCH + 6, justifyContent: 'center' },
  offer: { paddingRight: 30, borderRadius: TOUCH / 2 },
  hand: { position: 'absolute', right: -16, bottom: -6, pointerEvents: 'none' },
  pointing: { transform: [{ rotate: '-40deg' }] },
});
