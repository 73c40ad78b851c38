jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Gives FlashList a viewport, so that it mounts only the rows that a tall screen would show.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// ReanimatedSwipeable measures native views, which Reanimated cannot do under Jest.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    function Swipeable({ children, renderRightActions }) {
      return (
        <>
          {renderRightActions()}
          {children}
        </>
      );
    },
);
