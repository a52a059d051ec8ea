import { shieldCast, type ShieldLevel } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/common/BackButton';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { COLUMN, GAP } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBoxSize } from '@/hooks/useBoxSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSky } from '@/store/sky';
import { SpokenLine } from '../../game/components/SpokenLine';
import { layOutField } from '../fieldLayout';
import { useRun, type RunEndings } from '../useRun';
import { useSteering } from '../useSteering';
import { Field } from './Field';
import { LevelProgress } from './LevelProgress';
import { LevelSky } from './LevelSky';
import { StepButtons } from './StepButtons';

/** A level runs for as long as this is mounted. */
export function LevelInPlay({ level, ...endings }: RunEndings & { level: ShieldLevel }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useScreenShape();
  const insets = useSafeAreaInsets();
  const [box, measure] = useBoxSize();
  const [cast] = useState(() => shieldCast(level, useSky.getState()?.visitors ?? []));
  const steering = useSteering();
  const { flights, nudged, lastArrival } = useRun(level, () => steering.aim.get(), endings);
  const isMissed = lastArrival === 'missed';
  useAnnouncement(lastArrival === 'nudged' ? t('shield.count', { done: nudged, all: level.visitors }) : undefined);

  return (
    <LevelSky level={level}>
      <ScreenHeader
        title={t('shield.level', { number: level.number })}
        left={<BackButton />}
        right={<RoundButton testID="shield-pause" icon="pause" label={t('shield.pause')} onPress={endings.onStop} />}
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
          />
        )}
        <StepButtons steering={steering} />
        {lastArrival !== 'nudged' && (
          <View style={styles.line}>
            <View style={styles.column}>
              <SpokenLine
                testID={isMissed ? 'hint' : 'instruction'}
                picture={<Icon name={isMissed ? 'retry' : 'hand'} size={40} />}
                text={t(isMissed ? 'shield.missed' : 'shield.instruction')}
                size={isTablet ? 22 : 17}
              />
            </View>
          </View>
        )}
      </View>
    </LevelSky>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  line: { position: 'absolute', top: GAP, left: GAP, right: GAP, alignItems: 'center', pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: COLUMN },
});
