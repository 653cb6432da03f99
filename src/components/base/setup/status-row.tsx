import type { ReactNode } from 'react';
import type { RecordStatus } from './record-status';
import type { RowContentProps } from '@/components/ui';
import { useWindowDimensions } from 'react-native';
import { Badge, ListRow } from '@/components/ui';

/** Below this width, at a font scale of 1, a trailing badge would break a name or phone number across lines. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 375;

type StatusRowProps = Omit<RowContentProps, 'badge' | 'trailing'> & {
  status: RecordStatus | undefined;
  onPress: () => void;
};

/** The row of a setup record. The badge for `status` is beside the text or, on a narrow screen, below it. */
export function StatusRow({ status, ...rowProps }: StatusRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const badge = status && <Badge {...status} />;

  return width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE ? <ListRow {...rowProps} badge={badge} /> : <ListRow {...rowProps} trailing={badge} />;
}
