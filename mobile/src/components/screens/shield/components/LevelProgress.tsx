import type { ShieldLevel } from '@space-visitors/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LevelSticker } from '@/components/common/LevelSticker';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useTranslate } from '@/store/language';

/** A bar that fills towards the level's sticker. */
export function LevelProgress({ level, nudged }: { level: ShieldLevel; nudged: number }): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          testID="shield-progress"
          fraction={nudged / level.visitors}
          label={t('shield.count', { done: nudged, all: level.visitors })}
        />
      </View>
      <LevelSticker level={level} size={38} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  bar: { flex: 1, marginRight: -10 },
});
