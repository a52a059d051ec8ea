import { render, screen } from '@testing-library/react-native';
import { Moving } from '@/components/common/Moving';
import { WAVE } from '@/constants/keyframes';

test('a view that stops moving changes a prop, without which iOS would leave it at its last frame', () => {
  // Reanimated takes the animation out of the style before React Native sees it.
  const nativeProps = () => {
    const { style, jestInlineStyle, jestAnimatedStyle, ...props } = screen.toJSON().props;
    return JSON.stringify(props);
  };
  render(<Moving keyframes={WAVE} ms={500} once />);
  const whileMoving = nativeProps();
  screen.rerender(<Moving keyframes={undefined} ms={500} once />);
  expect(nativeProps()).not.toBe(whileMoving);
});
