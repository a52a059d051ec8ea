import type { ReactElement } from 'react';
import { useHasVoice } from '@/hooks/useNarrator';
import { stores, useSettings } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { Caption, Section } from './Section';
import { SwitchRow } from './SwitchRow';

export function ReadingHelp(): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const hasVoice = useHasVoice();
  const pinyinOn = useSettings((settings) => settings.pinyinOn);
  return (
    <Section icon="book" title={t('readingHelp.title')}>
      {hasVoice ? (
        <Caption>{t('readingHelp.howTo')}</Caption>
      ) : (
        <Caption testID="no-voice">{t('readingHelp.noVoice')}</Caption>
      )}
      {language === 'zh-Hans' && (
        <SwitchRow
          testID="pinyin-switch"
          label={t('readingHelp.pinyin')}
          hint={t('readingHelp.pinyinHint')}
          isOn={pinyinOn}
          onChange={(isOn) => void stores.changeSettings({ pinyinOn: isOn })}
        />
      )}
    </Section>
  );
}
