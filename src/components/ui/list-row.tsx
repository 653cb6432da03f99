import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './theme';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown below the subtitle, for a row whose title needs the full width. */
  badge?: ReactNode;
  trailing?: ReactNode;
};

/** An icon tile, a title with its subtitle, and a trailing element. */
export function RowContent({ title, subtitle, icon, tone, badge, trailing }: RowContentProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && <Text variant="caption" color="muted">{subtitle}</Text>}
        {Boolean(badge) && <View className="mt-1 items-start">{badge}</View>}
      </View>
      {trailing}
    </View>
  );
}

type ListRowProps = RowContentProps & {
  /** Makes the row a radio button with this state. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

const ROW_CLASSES = 'min-h-15 justify-center border-t border-divider px-3.5 py-2.5';

/** A row of a ListGroup. A pressable row ends in a chevron, or in a radio mark if it has `isSelected`. */
export function ListRow({ isSelected, disabled, onPress, trailing, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return <View className={ROW_CLASSES}><RowContent {...content} trailing={trailing} /></View>;
  }

  const isRadio = isSelected !== undefined;
  const radioIcon = isSelected ? 'check-circle' : 'circle-outline';
  const indicator = <Icon name={isRadio ? radioIcon : 'chevron-right'} size={22} color={isSelected ? 'positive' : 'muted'} />;

  return (
    <Touchable role={isRadio ? 'radio' : 'button'} aria-checked={isSelected} disabled={disabled} className={ROW_CLASSES} onPress={onPress}>
      <RowContent
        {...content}
        trailing={(
          <>
            {trailing}
            {(isRadio || !trailing) && indicator}
          </>
        )}
      />
    </Touchable>
  );
}
