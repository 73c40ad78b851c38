import { groupBy, sortBy } from 'es-toolkit/array';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { describeLinkQuality } from '../../format/describeLinkQuality';
import type { Change } from '../../mesh/comparison/Change';
import { isLowBattery } from '../../mesh/devices';
import type { ListGroup } from '../ui/GroupedList';

interface ChangeAppearance {
  section: string;
  icon: IconName;
  tone: Tone;
}

/** In display order. */
const APPEARANCES: Record<Change['kind'], ChangeAppearance> = {
  stoppedAnswering: { section: 'Stopped answering', icon: 'access-point-off', tone: 'error' },
  nodeAdded: { section: 'Added', icon: 'plus', tone: 'success' },
  nodeRemoved: { section: 'Removed', icon: 'minus', tone: 'neutral' },
  startedAnswering: { section: 'Started answering', icon: 'access-point-check', tone: 'success' },
  leaderChanged: { section: 'Leader changes', icon: 'crown', tone: 'primary' },
  roleChanged: { section: 'Role changes', icon: 'swap-vertical', tone: 'primary' },
  parentChanged: { section: 'Parent changes', icon: 'swap-horizontal', tone: 'primary' },
  linkQualityChanged: { section: 'Link quality', icon: 'trending-up', tone: 'success' },
  batteryDropped: { section: 'Battery drops', icon: 'battery-arrow-down-outline', tone: 'warning' },
  faultAdded: { section: 'Faults', icon: 'alert-circle-outline', tone: 'error' },
  faultCleared: { section: 'Faults', icon: 'check', tone: 'success' },
  weakPointAdded: { section: 'Possible weak points', icon: 'alert-outline', tone: 'warning' },
  weakPointCleared: { section: 'Possible weak points', icon: 'check', tone: 'success' },
};

export function getChangeAppearance(change: Change): ChangeAppearance {
  const appearance = APPEARANCES[change.kind];
  if (change.kind === 'linkQualityChanged' && change.newerQuality < change.olderQuality) {
    const { tone } = describeLinkQuality(change.newerQuality);
    return { ...appearance, icon: 'trending-down', tone };
  }
  if (change.kind === 'batteryDropped' && isLowBattery(change.newerPercent)) {
    return { ...appearance, icon: 'battery-alert-variant-outline', tone: 'error' };
  }
  return appearance;
}

export function groupChanges(changes: Change[]): ListGroup<Change>[] {
  const kinds = Object.keys(APPEARANCES);
  const sortedChanges = sortBy(changes, [({ kind }) => kinds.indexOf(kind)]);
  const changesBySection = groupBy(sortedChanges, ({ kind }) => APPEARANCES[kind].section);
  return Object.entries(changesBySection).map(([title, items]) => ({ key: title, title, items }));
}
