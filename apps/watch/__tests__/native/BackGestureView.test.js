import { render, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';
import BackGestureView from '../../src/native/BackGestureView.js';

const MOVE_COUNT = 30;
const TOUCH_SLOP = 8;

function renderView(onBack, { isScrollable = false } = {}) {
  render(
    <BackGestureView onBack={onBack} isScrollable={() => isScrollable}><View /></BackGestureView>,
  );
}

/** Returns the responder event of one finger's move between two [x, y] points. */
function createMoveEvent(timeStamp, [previousPageX, previousPageY], [currentPageX, currentPageY]) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timeStamp,
    previousPageX,
    previousPageY,
    currentPageX,
    currentPageY,
  };
  const touchHistory = {
    numberActiveTouches: 1,
    indexOfSingleActiveTouch: 0,
    mostRecentTimeStamp: timeStamp,
    touchBank: [touch],
  };
  return { touchHistory };
}

/**
 * Moves one finger from the origin in MOVE_COUNT steps and lifts it. Over a scroll view, an
 * unclaimed touch is cancelled once it passes Android's vertical touch slop.
 */
function swipeBy(distanceX, distanceY, { isScrollable = false } = {}) {
  const { props } = screen.root;
  const getPoint = (step) => [distanceX, distanceY].map((value) => (value * step) / MOVE_COUNT);
  let isClaimed = false;
  for (let step = 1; step <= MOVE_COUNT; step += 1) {
    const event = createMoveEvent(step, getPoint(step - 1), getPoint(step));
    if (isClaimed) {
      props.onResponderMove(event);
    } else if (isScrollable && Math.abs(getPoint(step)[1]) > TOUCH_SLOP) {
      return;
    } else if (props.onMoveShouldSetResponderCapture(event)) {
      isClaimed = true;
      props.onResponderGrant(event);
    }
  }
  if (isClaimed) props.onResponderRelease({});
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

describe('over a scroll view', () => {
  const options = { isScrollable: true };

  it.each([
    [1, 'a swipe that drifts 30 dp vertically', 90, 30],
    [1, 'a swipe of 50 dp', 50, 0],
    [0, 'a slide of 40 dp', 40, 0],
    [0, 'a scroll', 50, -120],
  ])('calls onBack %i times for %s', (expectedCallCount, _, distanceX, distanceY) => {
    const onBack = jest.fn(() => true);
    renderView(onBack, options);

    swipeBy(distanceX, distanceY, options);

    expect(onBack).toHaveBeenCalledTimes(expectedCallCount);
  });
});

it('lets onBack handle the back button', () => {
  const onBack = jest.fn();

  renderView(onBack);

  expect(BackHandler.addEventListener).toHaveBeenLastCalledWith('hardwareBackPress', onBack);
});
