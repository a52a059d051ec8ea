import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { COLOURS, GAP, TOUCH } from '@/constants/theme';
import { useTranslate } from '@/store/language';
import { ReaderBar } from './ReaderBar';

/** Over the picture, under the corner buttons. */
export function NoRoomNotice({ endsAt }: { endsAt?: number }): ReactElement {
  const t = useTranslate();
  return (
    <ReaderBar endsAt={endsAt}>
      <View testID="reader-no-room" role="alert" style={styles.notice}>
        <AppText size={15} maxScale={1.3} centred>
          {t('reader.notKept')}
        </AppText>
      </View>
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    marginTop: TOUCH + GAP,
    padding: 6,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: COLOURS.ink,
    backgroundColor: COLOURS.gold,
    pointerEvents: 'none',
  },
});
