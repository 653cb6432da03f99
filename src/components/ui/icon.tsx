import type { ReactNode } from 'react';
import type { TextColor } from './theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { withUniwind } from 'uniwind';
import { TEXT_COLOR_CLASSES } from './theme';

const StyledIcon = withUniwind(MaterialCommunityIcons);

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: TextColor;
};

/** Decorative: the control that contains an icon carries the accessible label. */
export function Icon({ name, size = 20, color = 'default' }: IconProps): ReactNode {
  return <StyledIcon aria-hidden name={name} size={size} className={TEXT_COLOR_CLASSES[color]} />;
}
