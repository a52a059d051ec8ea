// Runs Reanimated's own tracking of shared values, which the router's test kit replaces with a mock.
import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { Placed } from '@/components/common/Placed';

jest.useFakeTimers();

function Slider({ position, width }) {
  const place = () => {
    'worklet';
    return { x: position.get() * width, y: 0, scale: 1 };
  };
  return <Placed place={place} />;
}

async function drawnX() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  return getAnimatedStyle(screen.root).transform[0].translateX;
}

test('a placed view follows the shared values that its worklet reads, and a new worklet', async () => {
  const position = makeMutable(1);
  render(<Slider position={position} width={100} />);
  expect(await drawnX()).toBe(100);
  position.set(2);
  expect(await drawnX()).toBe(200);
  screen.rerender(<Slider position={position} width={300} />);
  expect(await drawnX()).toBe(600);
});
