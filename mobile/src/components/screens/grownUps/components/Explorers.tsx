import { EXPLORER_NUMBERS, type ExplorerNumber } from '@space-visitors/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { RoundButton } from '@/components/common/RoundButton';
import { stores, useExplorerList } from '@/store';
import { useTranslate } from '@/store/language';
import { ExplorerRow } from './ExplorerRow';
import { Caption, Note, Section } from './Section';

const BUTTON_TEXT = 18;

export function Explorers(): ReactElement {
  const t = useTranslate();
  const numbers = useExplorerList((list) => list.numbers);
  const [leaving, setLeaving] = useState<ExplorerNumber>();
  const [hasFailed, setHasFailed] = useState(false);
  const nameOf = (number: ExplorerNumber): { name: string } => ({ name: t(`explorers.names.${number}`) });

  function change(action: () => Promise<void>): void {
    setLeaving(undefined);
    setHasFailed(false);
    action().catch(() => setHasFailed(true));
  }

  return (
    <Section testID="explorers" icon="rocket" title={t('explorers.title')}>
      <Caption>{t(numbers.length > 1 ? 'explorers.howToSwitch' : 'explorers.about')}</Caption>
      {numbers.map((number) => (
        <Fragment key={number}>
          <ExplorerRow number={number}>
            {numbers.length > 1 && (
              <RoundButton
                testID={`explorer-remove-${number}`}
                icon="close"
                repeatable
                label={t('explorers.remove', nameOf(number))}
                onPress={() => setLeaving(number)}
              />
            )}
          </ExplorerRow>
          {leaving === number && (
            <>
              <Note testID="explorer-warning">{t('explorers.warning', nameOf(number))}</Note>
              <ChunkyButton
                testID="explorer-keep"
                icon="check"
                textSize={BUTTON_TEXT}
                label={t('explorers.keep')}
                onPress={() => setLeaving(undefined)}
              />
              <ChunkyButton
                testID="explorer-confirm-remove"
                icon="erase"
                tone="white"
                textSize={BUTTON_TEXT}
                label={t('explorers.removeForGood')}
                onPress={() => change(() => stores.removeExplorer(number))}
              />
            </>
          )}
        </Fragment>
      ))}
      {numbers.length < EXPLORER_NUMBERS.length && (
        <ChunkyButton
          testID="explorer-add"
          icon="plus"
          tone="white"
          textSize={BUTTON_TEXT}
          label={t('explorers.add')}
          onPress={() => change(stores.addExplorer)}
        />
      )}
      {hasFailed && <Note testID="explorer-note">{t('explorers.failed')}</Note>}
    </Section>
  );
}
