import { useRootNavigation } from './useRootNavigation';

/** Returns a function that closes the current screen. A second tap does not close the one below. */
export function useGoBack(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
