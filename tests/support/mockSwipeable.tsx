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
