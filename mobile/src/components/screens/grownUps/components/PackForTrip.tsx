import { chapterKey, LATER_CHAPTERS } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { stores, useCatalogue, useDownloads, usePacking } from '@/store';
import { useTranslate } from '@/store/language';
import { sizeText } from '../sizeText';
import { Caption, Note, Section } from './Section';

export function PackForTrip(): ReactElement {
  const t = useTranslate();
  const packing = usePacking();
  const downloads = useDownloads();
  const catalogue = useCatalogue();
  const missing = LATER_CHAPTERS.map(chapterKey).filter((key) => !downloads[key]);
  const bytes = missing.reduce((sum, key) => sum + (catalogue[key]?.bytes ?? 0), 0);
  const total = LATER_CHAPTERS.length;
  const done = total - missing.length;
  const isDone = missing.length === 0;

  return (
    <Section testID="pack-for-trip" icon="rocket" title={t('trip.title')}>
      {isDone ? <Note testID="download-all-done">{t('trip.done')}</Note> : <Caption>{t('trip.hint')}</Caption>}
      {bytes > 0 && <Caption testID="download-all-size">{t('trip.size', { size: sizeText(t, bytes) })}</Caption>}
      {!isDone && packing !== 'idle' && (
        <>
          <ProgressBar testID="download-all-progress" fraction={done / total} label={t('trip.title')} />
          <Caption>{t('trip.progress', { done, total })}</Caption>
        </>
      )}
      {!isDone && (packing === 'offline' || packing === 'full') && (
        <Note testID="download-all-note">{t(`trip.${packing}`)}</Note>
      )}
      {!isDone &&
        (packing === 'packing' ? (
          <ChunkyButton
            testID="download-all-cancel"
            icon="close"
            tone="white"
            textSize={18}
            label={t('trip.cancel')}
            onPress={stores.stopPacking}
          />
        ) : (
          <ChunkyButton
            testID="download-all"
            icon="book"
            textSize={18}
            label={t(packing === 'idle' ? 'trip.start' : 'trip.resume')}
            onPress={() => void stores.packForTrip()}
          />
        ))}
    </Section>
  );
}
