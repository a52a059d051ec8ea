import type { ExplorerNumber } from '@space-visitors/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ExplorerPicture } from '@/components/common/ExplorerPicture';
import { useTranslate } from '@/store/language';
import { Caption } from './Section';

interface ExplorerRowProps {
  number: ExplorerNumber;
  details?: string[];
  /** A button, at the end of the row. */
  children?: ReactNode;
}

export function ExplorerRow({ number, details = [], children }: ExplorerRowProps): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.row}>
      <ExplorerPicture number={number} size={48} />
      <View style={styles.words}>
        <AppText size={17}>{t(`explorers.names.${number}`)}</AppText>
        {details.map((detail) => (
          <Caption key={detail}>{detail}</Caption>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
