import type { ChapterRef } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { HeroCard } from '@/components/common/HeroCard';
import { Icon } from '@/components/common/Icon';
import { NightSky } from '@/components/common/NightSky';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SpeakerButton } from '@/components/common/SpeakerButton';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/store/language';
import { useChapter } from '../useChapter';
import { OpenBook } from './OpenBook';

export function ChapterLoader({ chapter }: { chapter: ChapterRef }): ReactElement {
  const t = useTranslate();
  const load = useChapter(chapter);
  useAnnouncement(load.status === 'ready' && load.wasDownloaded ? t('reader.downloaded') : undefined);

  if (load.status === 'ready') return <OpenBook chapter={load.chapter} isKept={load.isKept} />;
  if (load.status === 'opening') return <NightSky />;
  const hasFailed = load.status === 'failed';
  const title = t(hasFailed ? 'reader.offline' : 'reader.downloading');
  return (
    <NightSky testID={hasFailed ? 'reader-offline' : 'reader-downloading'}>
      <HeroCard animal={chapter.animal} title={title} corner={hasFailed && <SpeakerButton text={title} />}>
        {hasFailed && <Icon name="noInternet" size={52} style={styles.picture} />}
        {hasFailed ? (
          <ChunkyButton
            testID="reader-retry"
            icon="retry"
            tone="gold"
            label={t('common.tryAgain')}
            onPress={load.retry}
          />
        ) : (
          <ProgressBar fraction={load.fraction} label={t('reader.downloading')} />
        )}
        <ChunkyButton testID="reader-leave" icon="back" tone="white" label={t('common.back')} onPress={goBack} />
      </HeroCard>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', marginVertical: -6 },
});
