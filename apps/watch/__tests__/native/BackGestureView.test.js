import { render, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';
import BackGestureView from '../../src/native/BackGestureView.js';

function renderView(onBack) {
  render(<BackGestureView onBack={onBack}><View /></BackGestureView>);
}

/** Moves one finger from the origin and lifts it, as React Native's responder system reports it. */
function swipeBy(distanceX, distanceY) {
  const touch = {
    touchActive: true,
    currentTimeStamp: 1,
    previousPageX: 0,
    previousPageY: 0,
    currentPageX: distanceX,
    currentPageY: distanceY,
  };
  const touchHistory = {
    numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: 1, touchBank: [touch],
  };
  const { onMoveShouldSetResponderCapture, onResponderRelease } = screen.root.props;
  if (onMoveShouldSetResponderCapture({ touchHistory })) onResponderRelease({ touchHistory });
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'exitApp').mockClear();
  jest.spyOn(BackHandler, 'addEventListener');
});

it('keeps the app open after a swipe that onBack handles', () => {
  const onBack = jest.fn(() => true);
  renderView(onBack);

  swipeBy(90, 10);

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

it('closes the app after a swipe that onBack does not handle', () => {
  renderView(() => false);

  swipeBy(90, 10);

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

it.each([
  ['a tap that slides', 20, 0],
  ['a scroll', 50, -120],
  ['a swipe to the left', -90, 0],
])('ignores %s', (description, distanceX, distanceY) => {
  const onBack = jest.fn();
  renderView(onBack);

  swipeBy(distanceX, distanceY);

  expect(onBack).not.toHaveBeenCalled();
});

it('lets onBack handle the back button', () => {
  const onBack = jest.fn();

  renderView(onBack);

  expect(BackHandler.addEventListener).toHaveBeenLastCalledWith('hardwareBackPress', onBack);
});
