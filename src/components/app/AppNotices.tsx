import type { ReactElement } from 'react';
import { HistoryLimitDialog } from '../history/HistoryLimitDialog';
import { ScanProblemDialog } from '../scan/ScanProblemDialog';
import { MessageSnackbar } from './MessageSnackbar';
import { useIsInBackground } from './useIsInBackground';

interface AppNoticesProps {
  isSheetOpen: boolean;
  isTabBarVisible: boolean;
}

/**
 * The dialogs and messages that belong to no screen. They are deferred until they can be seen:
 * a native sheet covers them, and the snackbar's timer also expires while the app is suspended.
 */
export function AppNotices({ isSheetOpen, isTabBarVisible }: AppNoticesProps): ReactElement | null {
  const isInBackground = useIsInBackground();
  if (isSheetOpen || isInBackground) return null;
  return (
    <>
      <ScanProblemDialog />
      <HistoryLimitDialog />
      <MessageSnackbar isTabBarVisible={isTabBarVisible} />
    </>
  );
}
