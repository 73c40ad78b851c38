import { Children, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { SectionHeading } from '../ui/SectionHeading';

interface SectionProps extends ComponentProps<typeof SectionHeading> {
  footnote?: string | null;
  /** The rows of the card. */
  children: ReactNode;
}

/** A card under a heading. It is hidden if it has no row. */
export function Section({
  footnote,
  children,
  ...headingProps
}: SectionProps): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionHeading {...headingProps} />
      <Card>{children}</Card>
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </>
  );
}
