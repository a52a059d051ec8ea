import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pauseForNews } from '@/store/tapPause';
import { HeroCard, type HeroCardProps } from './HeroCard';
import { Icon } from './Icon';
import { NightSky } from './NightSky';
import { SpeakerButton } from './SpeakerButton';

interface NotYetProps extends Pick<HeroCardProps, 'animal' | 'title' | 'children'> {
  message: string;
  icon: 'lock' | 'moon';
  testID: string;
}

/** Stands in for a game or a mission that cannot be played now, whether a tile or a link led to it. */
export function NotYet({ icon, testID, children, ...card }: NotYetProps): ReactElement {
  useLayoutEffect(() => pauseForNews(), []);
  return (
    <NightSky testID={testID}>
      <HeroCard {...card} corner={<SpeakerButton text={`${card.title}\n${card.message}`} />}>
        <Icon name={icon} size={56} style={styles.icon} />
        {children}
      </HeroCard>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center' },
});
