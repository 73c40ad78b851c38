import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control around an icon carries the screen reader label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}
