import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { formatCount } from '../../../format/formatCount';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { AppDialog } from '../../ui/AppDialog';

interface DiscardPromptProps {
  pendingCount: number;
  isApplying: boolean;
}

const APPLYING_TEXT = {
  title: 'Leave before it answers?',
  message: 'Your changes are still being sent. You will not see whether they were applied.',
  stayLabel: 'Wait',
  leaveLabel: 'Leave',
};

function getDiscardText(pendingCount: number): typeof APPLYING_TEXT {
  return {
    title: `Discard ${formatCount(pendingCount, 'change')}?`,
    message: 'What you have not applied will be lost.',
    stayLabel: 'Keep editing',
    leaveLabel: 'Discard',
  };
}

/** While mounted, asks before the back button, the back gesture or any other action leaves. */
export function DiscardPrompt({
  pendingCount,
  isApplying,
}: DiscardPromptProps): ReactElement | null {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  const text = isApplying ? APPLYING_TEXT : getDiscardText(pendingCount);
  const closePrompt = (): void => setBlockedAction(null);
  const leaveScreen = (): void => {
    closePrompt();
    // A second tap would close the screen below.
    if (navigation.isFocused()) navigation.dispatch(blockedAction);
  };
  return (
    <AppDialog
      title={text.title}
      message={text.message}
      onDismiss={closePrompt}
      actions={[
        { label: text.stayLabel, onPress: closePrompt },
        { label: text.leaveLabel, variant: 'destructive', onPress: leaveScreen },
      ]}
    />
  );
}
