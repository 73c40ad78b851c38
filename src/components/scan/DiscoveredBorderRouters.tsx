import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../format/joinText';
import type { Discovery } from '../../services/scan/runScan';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { DiscoveryErrorCallout } from './DiscoveryErrorCallout';

/** The border routers on the local network, by Thread network. They need no home data. */
export function DiscoveredBorderRouters({ discovery }: { discovery: Discovery }): ReactElement {
  const { borderRouters, discoveryError } = discovery;
  if (discoveryError) return <DiscoveryErrorCallout discoveryError={discoveryError} />;
  if (borderRouters.length === 0) {
    return <Callout tone="neutral" message="No border router answered on this network." />;
  }
  const networks = groupBy(borderRouters, ({ extPanId }) => `network:${extPanId ?? ''}`);
  return (
    <View>
      {Object.entries(networks).map(([networkKey, records]) => (
        <View key={networkKey}>
          <SectionHeading
            title={`Border routers on ${records[0]?.networkName ?? 'an unnamed network'}`}
            count={records.length}
          />
          <Card>
            {records.map(({ name, vendorName, modelName, threadVersion }) => (
              <ListRow
                key={name}
                icon="router-wireless"
                title={name}
                subtitle={joinDetails([
                  modelName ?? vendorName,
                  threadVersion && `Thread ${threadVersion}`,
                ])}
              />
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
