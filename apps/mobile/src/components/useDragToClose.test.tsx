import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useDragToClose } from './useDragToClose';

function Panel({ onClose }) {
  const { gesture } = useDragToClose(onClose);
  return (
    <GestureDetector gesture={gesture.withTestId('drag')}>
      <View />
    </GestureDetector>
  );
}

test.each([
  ['a long drag closes', { translationY: 120, velocityY: 0 }, 1],
  ['a short flick closes', { translationY: 30, velocityY: 900 }, 1],
  ['a short, slow drag keeps', { translationY: 30, velocityY: 100 }, 0],
])('%s the panel', async (_title, endEvent, expectedCallCount) => {
  const onClose = jest.fn();
  await render(<Panel onClose={onClose} />);

  await act(() =>
    fireGestureHandler(getByGestureTestId('drag'), [{ state: State.END, ...endEvent }]),
  );

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
