import type { ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';
import { SwitchControl } from '../ui/SwitchControl';

const LABEL = 'Include names';

interface IncludeNamesRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function IncludeNamesRow({ value, onChange }: IncludeNamesRowProps): ReactElement {
  const subtitle = value ? 'Of devices, rooms and networks' : 'Names stay on this phone';
  return (
    <SwitchControl
      label={LABEL}
      hint={subtitle}
      isOn={value}
      onChange={onChange}
      renderContent={(switchElement) => (
        <ListRow icon="tag-outline" title={LABEL} subtitle={subtitle} trailing={switchElement} />
      )}
    />
  );
}
