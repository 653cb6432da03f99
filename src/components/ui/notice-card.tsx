import type { ReactNode } from 'react';
import type { RowContentProps } from './list-row';
import { Card } from './card';
import { RowContent } from './list-row';

type NoticeCardProps = RowContentProps & {
  /** Details and buttons, shown below the title. */
  children?: ReactNode;
};

/** A lasting notice on a screen. For the result of an action, use `showNotice`. */
export function NoticeCard({ children, ...content }: NoticeCardProps): ReactNode {
  const { tone } = content;

  return (
    <Card variant={tone === 'warning' || tone === 'danger' ? tone : 'default'} className="gap-3 p-3.5">
      <RowContent {...content} />
      {children}
    </Card>
  );
}
