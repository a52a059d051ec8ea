import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useReducer,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { BROWSER_LAYOUT } from '@/constants/browserLayout';
import { useScreenShape } from '@/hooks/useScreenShape';
import { inOwnFrame } from '@/services/frameTurns';
import { useHeightReport, useScrollReport } from '../listEvents';
import type { Row } from '../pageRows';
import { rowHeights } from '../rowHeights';
import { nextWindow, NO_ROWS } from '../rowWindow';

const RESTS_AFTER_MS = 150;

interface RowListProps extends Omit<ScrollViewProps, 'style'> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

interface MeasuredRowProps extends Pick<RowListProps, 'renderRow'> {
  row: Row;
  onHeight: (row: Row, height: number) => void;
}

const MeasuredRow = memo(function MeasuredRow({ row, renderRow, onHeight }: MeasuredRowProps): ReactElement {
  return <View {...useHeightReport((height) => onHeight(row, height))}>{renderRow(row)}</View>;
});

/**
 * Draws only the rows near the screen, and most of them while it rests, a little at a time. FlatList and FlashList build
 * each row in one piece as it scrolls near, which costs a slow device several frames.
 */
export function RowList({ rows, renderRow, contentContainerStyle, ...props }: RowListProps): ReactElement {
  const { height } = useScreenShape();
  const [heights] = useState(rowHeights);
  const [drawn, setDrawn] = useState(() =>
    nextWindow(heights.edgesOf(rows), NO_ROWS, { top: 0, height, isResting: false }),
  );
  const asked = useRef(drawn);
  const top = useRef(0);
  /** Set while the list moves. As state, each scroll would make React begin the waiting rows again. */
  const moving = useRef<ReturnType<typeof setInterval>>(undefined);
  const [rests, countRest] = useReducer((count: number) => count + 1, 0);

  function follow(isResting: boolean): void {
    const next = nextWindow(heights.edgesOf(rows), asked.current, { top: top.current, height, isResting });
    if (next === asked.current) return;
    asked.current = next;
    startTransition(() => setDrawn(next));
  }
  const step = useEffectEvent(() => follow(moving.current === undefined));
  useEffect(() => (moving.current === undefined ? inOwnFrame(() => step()) : step()), [drawn, rows, height, rests]);
  useEffect(() => () => clearInterval(moving.current), []);

  /** Looks now and then, which costs less than a new timer at every scroll. */
  function watchForRest(): void {
    let seen = top.current;
    moving.current = setInterval(() => {
      if (top.current === seen) {
        clearInterval(moving.current);
        moving.current = undefined;
        countRest();
      }
      seen = top.current;
    }, RESTS_AFTER_MS);
  }

  function scrollTo(y: number): void {
    top.current = y;
    if (moving.current === undefined) watchForRest();
    follow(false);
  }
  const scrollReport = useScrollReport(scrollTo);

  function noteHeight(row: Row, found: number): void {
    // In a browser, all of a covered screen measures zero.
    if (found > 0 && heights.note(row, found)) follow(false);
  }

  return (
    <View style={styles.fill}>
      <ScrollView
        {...props}
        {...scrollReport}
        style={[BROWSER_LAYOUT.sealed, BROWSER_LAYOUT.stacked]}
        contentContainerStyle={[BROWSER_LAYOUT.stacked, contentContainerStyle]}
      >
        <View style={{ height: drawn.above }} />
        {rows.slice(drawn.first, drawn.end).map((row) => (
          <MeasuredRow key={row.key} row={row} renderRow={renderRow} onHeight={noteHeight} />
        ))}
        <View style={{ height: drawn.below }} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
