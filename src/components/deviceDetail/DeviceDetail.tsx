import type { ReactElement } from 'react';
import { isPossibleThreadAccessory } from '../../mesh/devices';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ActiveFaultSection } from './ActiveFaultSection';
import { AddressSection } from './AddressSection';
import { DataSourceCallout } from './DataSourceCallout';
import { DeviceHeader } from './DeviceHeader';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { DiagnosisCallout } from './DiagnosisCallout';
import { HealthSection } from './HealthSection';
import { LastKnownSection } from './LastKnownSection';
import { LeaderSection } from './LeaderSection';
import { OutageSection } from './OutageSection';
import { PathSection } from './PathSection';
import { PowerSection } from './PowerSection';
import { ProductSection } from './ProductSection';
import { RadioSection } from './RadioSection';
import { RouterLinkSection } from './RouterLinkSection';
import { RoutingSection } from './RoutingSection';
import { WeakPointSection } from './WeakPointSection';

/** Conclusions come first and protocol values after them. A section with no content hides itself. */
export function DeviceDetail(props: DeviceSectionProps): ReactElement {
  const { device } = props;
  const hasThreadAttributes = isPossibleThreadAccessory(device);
  const hasRadio = hasThreadAttributes || device.lqi !== null || device.connection === 'wifi';
  const hasActiveFaults = device.activeFaults.length > 0;
  return (
    <ScreenScrollView header={<DeviceHeader {...props} />}>
      <DiagnosisCallout {...props} />
      {hasActiveFaults && <ActiveFaultSection device={device} />}
      <LastKnownSection {...props} />
      <LeaderSection {...props} />
      <PathSection {...props} />
      <OutageSection {...props} />
      <WeakPointSection {...props} />
      <DataSourceCallout {...props} />
      {hasRadio && <RadioSection {...props} />}
      <RouterLinkSection {...props} />
      {hasThreadAttributes && <RoutingSection {...props} />}
      <PowerSection device={device} />
      {device.isMatterNode && <HealthSection {...props} />}
      {device.isMatterNode && !hasActiveFaults && <ActiveFaultSection device={device} />}
      <ProductSection device={device} />
      <AddressSection {...props} />
    </ScreenScrollView>
  );
}
