import { useEffect, useState, type ReactElement } from 'react';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { askToKeepStorage } from '@/services/storage';
import { stores } from '@/store';
import { useTranslate } from '@/store/language';
import { MAX_BACKUP_BYTES } from '@/store/save/backupFile';
import { useBackups } from '../useBackups';
import { BackupContents } from './BackupContents';
import { Caption, Note, Section } from './Section';

const BUTTON_TEXT = 18;

export function Backups(): ReactElement {
  const t = useTranslate();
  const { isBusy, note, chosen, save, choose, restore, cancel } = useBackups();
  const [isStorageKept, setIsStorageKept] = useState(true);
  const [hasDamage, setHasDamage] = useState(false);
  useEffect(() => {
    void Promise.allSettled([askToKeepStorage().then(setIsStorageKept), stores.save.hasDamage().then(setHasDamage)]);
  }, []);
  const button = { textSize: BUTTON_TEXT, disabled: isBusy };

  return (
    <Section testID="backup" icon="shield" title={t('backup.title')}>
      {hasDamage && <Note testID="save-damaged">{t('backup.saveDamaged')}</Note>}
      {chosen ? (
        <>
          <BackupContents backup={chosen} />
          <ChunkyButton
            {...button}
            testID="backup-confirm"
            icon="check"
            label={t('backup.confirm')}
            onPress={() => restore(chosen)}
          />
          <ChunkyButton
            {...button}
            testID="backup-cancel"
            icon="close"
            tone="white"
            label={t('backup.cancel')}
            onPress={cancel}
          />
        </>
      ) : (
        <>
          <Caption>{t('backup.about')}</Caption>
          {!isStorageKept && <Caption testID="storage-not-kept">{t('backup.browserMayErase')}</Caption>}
          <ChunkyButton {...button} testID="backup-save" icon="book" label={t('backup.save')} onPress={save} />
          <ChunkyButton
            {...button}
            testID="backup-restore"
            icon="retry"
            tone="white"
            label={t('backup.restore')}
            onPress={choose}
          />
        </>
      )}
      {note && <Note testID="backup-note">{t(`backup.notes.${note}`, { megabytes: MAX_BACKUP_BYTES / 1e6 })}</Note>}
    </Section>
  );
}
