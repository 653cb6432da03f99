import type { ReactNode } from 'react';
import type { RecordStatus } from './record-status';
import type { RowContentProps } from '@/components/ui';
import { useWindowDimensions } from 'react-native';
import { Badge, ListRow } from '@/components/ui';

/** Below this width, at a font scale of 1, a badge would break a name or phone number across lines. */
const MIN_WIDTH_FOR_BADGE = 350;

type StatusRowProps = Omit<RowContentProps, 'trailing'> & {
  subtitle: string;
  status: RecordStatus | undefined;
  onPress: () => void;
};

/** The row of a setup record. `status` is a badge or, on a narrow screen, the last line. */
export function StatusRow({ status, subtitle, ...rowProps }: StatusRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();

  if (status && width / fontScale < MIN_WIDTH_FOR_BADGE) {
    return <ListRow {...rowProps} subtitle={`${subtitle}\n${status.label}`} />;
  }
  return <ListRow {...rowProps} subtitle={subtitle} trailing={status && <Badge {...status} />} />;
}
