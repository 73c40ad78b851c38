import type { IconName } from '../../constants/icons';
import type { NetworkNotice } from '../../mesh/diagnosis/findNetworkNotices';

interface NoticeDescription {
  icon: IconName;
  title: string;
  message: string;
}

export function describeNetworkNotice({ kind, segments }: NetworkNotice): NoticeDescription {
  if (kind === 'split') {
    return {
      icon: 'call-split',
      title: `Your mesh may have split into ${segments.length} parts`,
      message:
        'Each part has its own leader, so the parts probably cannot hear each other. Add a router between them, or move their hubs closer.',
    };
  }
  return {
    icon: 'set-none',
    title: `${segments.length} separate Thread networks`,
    message:
      'Routers only pass on messages within their own network. Hubs from different makers often start their own; joining them to one gives better coverage.',
  };
}
