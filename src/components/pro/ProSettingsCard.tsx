import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ProSettingsCard(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Card>
      <ListRow
        icon="lock-open-outline"
        title="Unlock Pro"
        onPress={() => navigation.navigate('Unlock', {})}
      />
    </Card>
  );
}
