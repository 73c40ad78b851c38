import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Callout, type CalloutProps } from './Callout';

/** A callout that a screen reader speaks when it appears. */
export function ResultCallout(props: CalloutProps): ReactElement {
  const { title, message } = props;
  useAnnouncement(title ? `${title}. ${message}` : message);
  return <Callout {...props} />;
}
