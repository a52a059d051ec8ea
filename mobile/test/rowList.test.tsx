import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { RowList } from '@/components/screens/journal/components/RowList';

jest.useFakeTimers();
const rows = Array.from({ length: 500 }, (_, i) => ({ type: 'day', key: `row ${i}` }));
const renderRow = ({ key }) => <Text>{key}</Text>;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const scrollTo = (y) => fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { x: 0, y } } });

// Each such render would make React begin its waiting rows again, and a slow device would scroll on into an empty page.
test('a scroll over rows that are drawn renders nothing, and one past them draws them without waiting for a turn', async () => {
  const onRender = jest.fn();
  render(
    <Profiler id="list" onRender={onRender}>
      <RowList testID="list" rows={rows} renderRow={renderRow} />
    </Profiler>,
  );
  for (let frame = 0; frame < 40; frame++) await wait(20);
  onRender.mockClear();
  for (const y of [100, 200, 300]) {
    scrollTo(y);
    await wait(50);
  }
  expect(onRender).not.toHaveBeenCalled();

  scrollTo(200 * 120);
  expect(screen.getByText('row 200')).toBeTruthy();
  expect(screen.queryByText('row 3')).toBeNull();
});
