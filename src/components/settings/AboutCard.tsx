import type { ReactElement } from 'react';
import appConfig from '../../../app.json';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AboutCard(): ReactElement {
  return (
    <Card>
      <ListRow
        icon="graph-outline"
        title="Thread, not Wi-Fi"
        subtitle="Meshglass maps the Thread mesh from what your paired accessories report. It does not scan Wi-Fi networks."
      />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy"
        subtitle="No account, analytics or tracking. Your scans leave this phone only when you export one or tap Analyze."
      />
      <ListRow
        icon="information-outline"
        title="Meshglass"
        subtitle={`Version ${appConfig.expo.version}`}
      />
    </Card>
  );
}
