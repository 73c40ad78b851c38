import type { ReactElement } from 'react';
import { AccessorySettings } from '../components/actions/configure/AccessorySettings';
import { MISSING_TARGET_MESSAGE, useActionTarget } from '../components/actions/useActionTarget';
import { EmptyState } from '../components/ui/EmptyState';
import type { RootScreenProps } from '../navigation/routes';

export function ConfigureScreen({ route }: RootScreenProps<'Configure'>): ReactElement {
  const target = useActionTarget(route.params.deviceKey);
  if (target) return <AccessorySettings {...target} />;
  return <EmptyState icon="tune" title="Accessory not found" message={MISSING_TARGET_MESSAGE} />;
}
