import type { ReactElement } from 'react';
import { useMotion } from '@/hooks/useMotion';
import { stores, useSettings } from '@/store';
import { useTranslate } from '@/store/language';
import { Caption, Section } from './Section';
import { SwitchRow } from './SwitchRow';

export function Comfort(): ReactElement {
  const t = useTranslate();
  const { calmMotion, soundOn } = useSettings();
  const { isStill } = useMotion();
  return (
    <Section icon="speaker" title={t('grownUps.comfort.title')}>
      <SwitchRow
        testID="sound-switch"
        label={t('grownUps.comfort.sound')}
        hint={t('grownUps.comfort.soundHint')}
        isOn={soundOn}
        onChange={(isOn) => void stores.changeSettings({ soundOn: isOn })}
      />
      <SwitchRow
        testID="calm-switch"
        label={t('grownUps.comfort.calm')}
        hint={t('grownUps.comfort.calmHint')}
        isOn={calmMotion}
        onChange={(isOn) => void stores.changeSettings({ calmMotion: isOn })}
      />
      {isStill && <Caption testID="calm-by-device">{t('grownUps.comfort.calmByDevice')}</Caption>}
    </Section>
  );
}
