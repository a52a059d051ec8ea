import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useScreenShape } from '@/hooks/useScreenShape';
import type { Row } from '../pageRows';
import { rowsBetween, type RowWindow } from '../rowWindow';

/** Until a row of its type has been measured. */
const GUESSED_HEIGHT = 120;
/** How far beyond the screen rows are drawn, so that a flick finds them ready. */
const AHEAD = 500;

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

/** Draws only the rows near the screen. FlashList measures them all again for each new one, which costs a slow device frames. */
export function RowList({ rows, renderRow, ...props }: RowListProps): ReactElement {
  const screenHeight = useScreenShape().height;
  const offset = useRef(0);
  const measured = useRef({ byKey: new Map<string, number>(), byType: new Map<string, number>() });
  const [drawn, setDrawn] = useState(() =>
    rowsBetween(
      rows.map(() => GUESSED_HEIGHT),
      0,
      screenHeight,
    ),
  );
  const wanted = useRef<RowWindow>(drawn);

  function follow(): void {
    const { byKey, byType } = measured.current;
    const heights = rows.map(({ key, type }) => byKey.get(key) ?? byType.get(type) ?? GUESSED_HEIGHT);
    const near = rowsBetween(heights, offset.current - AHEAD, offset.current + screenHeight + AHEAD);
    if (shallow(near, wanted.current)) return;
    wanted.current = near;
    setDrawn(near);
  }
  const followNewRows = useEffectEvent(follow);
  useEffect(() => followNewRows(), [rows, screenHeight]);

  function noteHeight({ key, type }: Row, height: number): void {
    // In a browser, all of a covered screen measures zero.
    if (height === 0) return;
    const { byKey, byType } = measured.current;
    const expected = byKey.get(key) ?? byType.get(type);
    byKey.set(key, height);
    if (!byType.has(type)) byType.set(type, height);
    if (height !== expected) follow();
  }

  return (
    <ScrollView
      {...props}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        follow();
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
