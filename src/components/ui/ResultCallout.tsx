import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Callout } from './Callout';

export type ResultCalloutProps = ComponentProps<typeof Callout>;

/** A callout that a screen reader speaks when it appears. */
export function ResultCallout(props: ResultCalloutProps): ReactElement {
  const { title, message } = props;
  useAnnouncement(title ? `${title}. ${message}` : message);
  return <Callout {...props} />;
}
