import type { AiPayload, PayloadNode } from '../../src/mesh/aiPayload/AiPayload';
import { isLowBattery } from '../../src/mesh/devices';

const MAX_FINDING_COUNT = 5;

interface Finding {
  cause: string;
  action: string;
}

function describeWeakPoint({ reason, node, peer = '' }: AiPayload['weakPoints'][number]): Finding {
  return {
    singleParentHub: {
      cause: `**Too much depends on ${node}.** Several devices reach the mesh only through it, and it has at most one good link onward.`,
      action: `Add a mains-powered Thread device, such as a smart plug, near **${node}**.`,
    },
    lowLinkQuality: {
      cause: `**${node} and ${peer} barely hear each other.** No better path joins them, so messages are probably delayed or lost.`,
      action: `Keep **${node}** and **${peer}** clear of metal and Wi-Fi access points.`,
    },
    highErrorRate: {
      cause: `**${node} loses many messages.** That usually means distance or interference.`,
      action: `Move **${node}** closer to a router.`,
    },
    isolatedRouter: {
      cause: `**${node} has no link to another router.** It may be out of range.`,
      action: `Add a router between **${node}** and the rest of your home.`,
    },
  }[reason];
}

function listNodeFindings({ id, isUnanswered, batteryPercent = null }: PayloadNode): Finding[] {
  if (isUnanswered) {
    const cause = `**${id} did not answer.** It may be out of power or out of range.`;
    return [{ cause, action: `Check that **${id}** has power, then wake it.` }];
  }
  if (batteryPercent === null || !isLowBattery(batteryPercent)) return [];
  const cause = `**${id} is down to ${batteryPercent}% battery.** It may start dropping off soon.`;
  return [{ cause, action: `Replace or charge the battery of **${id}**.` }];
}

function formatNumberedList(items: string[]): string {
  return items.map((item, index) => `${index + 1}. ${item}`).join('\n');
}

/** Writes the kind of Markdown that the instructions ask a model for, with aliases. */
export function createFakeAnswer({ scan, nodes, weakPoints }: AiPayload): string {
  const findings = [
    ...weakPoints.filter(({ isRedundant }) => !isRedundant).map(describeWeakPoint),
    ...nodes.flatMap(listNodeFindings),
  ].slice(0, MAX_FINDING_COUNT);
  const answeredCount = scan.accessoryCount - scan.unansweredCount;
  const summary = `## Summary\n\n${answeredCount} of your ${scan.accessoryCount} accessories answered`;
  if (findings.length === 0) return `${summary}, and **the mesh looks healthy**.`;
  return [
    `${summary}. A few spots may explain slow or missed responses.`,
    '## Likely causes',
    formatNumberedList(findings.map(({ cause }) => cause)),
    '## What to do',
    formatNumberedList(findings.map(({ action }) => action)),
    'Give the mesh an hour to settle after a change, then scan again.',
  ].join('\n\n');
}
