import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { formatTimePhrase } from '../../format/formatDate';
import { joinNames } from '../../format/joinText';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getDisplayName, isLeader } from '../../mesh/devices';
import type { Scan, Snapshot } from '../../mesh/model';
import { SummaryRow } from './SummaryRow';

const MAX_NAMED_LEADER_COUNT = 3;

function formatScanTime({ startedAt, finishedAt }: Scan): string {
  const durationSec = Math.max(1, differenceInSeconds(finishedAt ?? startedAt, startedAt));
  return `Scanned ${formatTimePhrase(startedAt)} in ${durationSec} s`;
}

/** Names the leader, or each partition's, above the time of the scan. */
export function LeaderSummaryRow({
  snapshot,
  scanId,
}: {
  snapshot: Snapshot;
  scanId?: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const openDevice = useOpenDevice(scanId);
  const leaders = snapshot.devices.filter(isLeader);
  const [leader] = leaders;
  const rowProps = {
    icon: 'crown',
    tone: 'leader',
    subtitle: formatScanTime(snapshot.scan),
  } as const;

  if (!leader) {
    return (
      <SummaryRow
        {...rowProps}
        title="No accessory named the leader"
        onPress={() => navigation.navigate('Legend')}
      />
    );
  }
  const title =
    leaders.length > MAX_NAMED_LEADER_COUNT
      ? `${leaders.length} routers`
      : joinNames(leaders.map(getDisplayName));
  if (leaders.length > 1) {
    return (
      <SummaryRow
        {...rowProps}
        title={title}
        suffix="are leaders"
        onPress={() => navigation.navigate('Networks', { scanId })}
      />
    );
  }
  return (
    <SummaryRow
      {...rowProps}
      title={title}
      suffix="is the leader"
      onPress={() => openDevice(leader.deviceKey)}
    />
  );
}
