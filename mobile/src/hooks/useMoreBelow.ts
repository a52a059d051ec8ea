import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useMotion } from './useMotion';

const SLACK = 4;
/** Of the list's height, so that the last lines read stay in view. */
const STEP = 0.6;

interface MoreBelow {
  listProps: ScrollViewProps;
  hasMore: boolean;
  showMore: () => void;
}

/** Whether a list has more below what shows, and a tap's way to it. The padding at its foot is nothing to see. */
export function useMoreBelow(list: RefObject<ScrollView | null>, footPadding = 0): MoreBelow {
  const { isStill } = useMotion();
  const lengths = useRef({ offset: 0, shown: Infinity, whole: 0 });
  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof lengths.current>): void {
    const { offset, shown, whole } = Object.assign(lengths.current, change);
    setHasMore(offset + shown < whole - footPadding - SLACK);
  }

  return {
    hasMore,
    showMore: () =>
      list.current?.scrollTo({ y: lengths.current.offset + lengths.current.shown * STEP, animated: !isStill }),
    listProps: {
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => note({ shown: nativeEvent.layout.height }),
      onContentSizeChange: (_, whole) => note({ whole }),
      onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
