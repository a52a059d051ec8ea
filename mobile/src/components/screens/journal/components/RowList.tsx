import { memo, startTransition, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useScreenShape } from '@/hooks/useScreenShape';
import { inOwnFrame } from '@/services/frameTurns';
import type { Row } from '../pageRows';
import { nextWindow, NO_ROWS } from '../rowWindow';

/** Until a row of its type has been measured. */
const GUESSED_HEIGHT = 120;
const SCROLL_EVENT_MS = 50;
const RESTS_AFTER_MS = 200;

interface RowListProps extends ScrollViewProps {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

interface MeasuredRowProps extends Pick<RowListProps, 'renderRow'> {
  row: Row;
  onHeight: (row: Row, height: number) => void;
}

const MeasuredRow = memo(function MeasuredRow({ row, renderRow, onHeight }: MeasuredRowProps): ReactElement {
  return <View onLayout={({ nativeEvent }) => onHeight(row, nativeEvent.layout.height)}>{renderRow(row)}</View>;
});

/**
 * Draws only the rows near the screen, and most of them while it rests, a little at a time. FlatList and FlashList build
 * each row in one piece as it scrolls near, which costs a slow device several frames.
 */
export function RowList({ rows, renderRow, ...props }: RowListProps): ReactElement {
  const { height } = useScreenShape();
  const [measured] = useState(() => ({ byKey: new Map<string, number>(), byType: new Map<string, number>() }));
  const heightOf = ({ key, type }: Row): number =>
    measured.byKey.get(key) ?? measured.byType.get(type) ?? GUESSED_HEIGHT;
  const [drawn, setDrawn] = useState(() =>
    nextWindow(rows.map(heightOf), NO_ROWS, { top: 0, height, isResting: false }),
  );
  const asked = useRef(drawn);
  const top = useRef(0);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isResting, setResting] = useState(true);

  function follow(mayGrow: boolean): void {
    const next = nextWindow(rows.map(heightOf), asked.current, { top: top.current, height, isResting: mayGrow });
    if (shallow(next, asked.current)) return;
    asked.current = next;
    startTransition(() => setDrawn(next));
  }
  const step = useEffectEvent(() => follow(isResting));
  useEffect(() => inOwnFrame(() => step()), [drawn, rows, height, isResting]);

  function noteHeight(row: Row, found: number): void {
    // In a browser, all of a covered screen measures zero.
    if (found === 0) return;
    measured.byKey.set(row.key, found);
    if (measured.byType.has(row.type)) return;
    measured.byType.set(row.type, found);
    follow(false);
  }

  return (
    <ScrollView
      {...props}
      scrollEventThrottle={SCROLL_EVENT_MS}
      onScroll={({ nativeEvent }) => {
        top.current = nativeEvent.contentOffset.y;
        setResting(false);
        clearTimeout(resting.current);
        resting.current = setTimeout(() => setResting(true), RESTS_AFTER_MS);
        follow(false);
      }}
    >
      <View style={{ height: drawn.above }} />
      {rows.slice(drawn.first, drawn.end).map((row) => (
        <MeasuredRow key={row.key} row={row} renderRow={renderRow} onHeight={noteHeight} />
      ))}
      <View style={{ height: drawn.below }} />
    </ScrollView>
  );
}
