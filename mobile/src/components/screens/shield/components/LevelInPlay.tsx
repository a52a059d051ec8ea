import { shieldCast, type ShieldLevel } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/common/BackButton';
import { RoundButton } from '@/components/common/RoundButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useSky } from '@/store';
import { useTranslate } from '@/store/language';
import { layOutField } from '../fieldLayout';
import { useRun, type RunOptions } from '../useRun';
import type { Steering } from '../useSteering';
import { Field } from './Field';
import { LevelHint } from './LevelHint';
import { LevelProgress } from './LevelProgress';
import { LevelSky } from './LevelSky';
import { StepButtons } from './StepButtons';

interface LevelInPlayProps extends RunOptions {
  level: ShieldLevel;
  steering: Steering;
}

/** A level runs for as long as this is mounted. */
export function LevelInPlay({ level, steering, ...options }: LevelInPlayProps): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const [box, measure] = useBoxSize();
  const [cast] = useState(() => shieldCast(level, useSky.getState()?.visitors ?? []));
  const { run, pause } = useRun(level, () => steering.aim.get(), options);
  const { flights, nudged, lastArrival } = run;
  const needsHelp = lastArrival !== 'nudged';
  useAnnouncement(lastArrival === 'nudged' ? t('shield.count', { done: nudged, all: level.visitors }) : undefined);

  return (
    <LevelSky level={level}>
      <ScreenHeader
        title={t('shield.level', { number: level.number })}
        left={<BackButton />}
        right={<RoundButton testID="shield-pause" icon="pause" label={t('shield.pause')} onPress={pause} />}
      >
        <LevelProgress level={level} nudged={nudged} />
      </ScreenHeader>
      <View testID="shield-field" style={styles.field} onLayout={measure}>
        {box && (
          <Field
            level={level}
            layout={layOutField(box.width, box.height, insets.bottom)}
            cast={cast}
            flights={flights}
            steering={steering}
            showsHand={needsHelp}
          />
        )}
        <StepButtons steering={steering} />
        {needsHelp && <LevelHint isMissed={lastArrival === 'missed'} />}
      </View>
    </LevelSky>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
