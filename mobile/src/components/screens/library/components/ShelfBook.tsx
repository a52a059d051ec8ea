import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Squashy, type SquashyProps } from '@/components/common/Squashy';
import { COLOURS, OUTLINE } from '@/constants/theme';
import { captionSizes } from '../shelfLayout';

interface ShelfBookProps extends Pick<SquashyProps, 'testID' | 'label' | 'onPress'> {
  width: number;
  name: string;
  colour: string;
  spineColour: string;
  cover: ReactNode;
  /** Under the name. */
  children?: ReactNode;
}

/** A book that stands on a shelf, with its cover to the child. */
export function ShelfBook({ width, name, colour, spineColour, cover, children, ...tap }: ShelfBookProps): ReactElement {
  return (
    <Squashy {...tap} style={[styles.book, { width, backgroundColor: colour }]}>
      <View style={[styles.cover, { height: width - OUTLINE }]}>
        {cover}
        <View style={[styles.spine, { width: width * 0.075, backgroundColor: spineColour }]} />
      </View>
      <View style={styles.caption}>
        <AppText font="title" size={captionSizes(width).name} centred>
          {name}
        </AppText>
        {children}
      </View>
    </Squashy>
  );
}

const styles = StyleSheet.create({
  book: {
    borderWidth: OUTLINE,
    borderColor: COLOURS.ink,
    borderRadius: 5,
    borderTopRightRadius: 16,
    overflow: 'hidden',
  },
  cover: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: OUTLINE, borderColor: COLOURS.ink },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRightWidth: 2, borderColor: COLOURS.ink },
  caption: { flexGrow: 1, justifyContent: 'center', paddingTop: 2, paddingBottom: 6, gap: 1 },
});
