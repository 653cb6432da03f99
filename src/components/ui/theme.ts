import { useCSSVariable } from 'uniwind';

/** A meaning that has a text colour and a soft background colour. */
export type Tone = 'neutral' | 'positive' | 'warning' | 'danger' | 'info' | 'violet' | 'accent';

export type TextColor = Tone | 'default' | 'muted' | 'inverse' | 'onMedia';

export const TEXT_COLOR_CLASSES: Record<TextColor, string> = {
  default: 'text-foreground',
  muted: 'text-muted',
  inverse: 'text-background',
  onMedia: 'text-on-media',
  neutral: 'text-muted',
  positive: 'text-positive',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  violet: 'text-violet',
  accent: 'text-on-accent',
};

export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  neutral: 'bg-surface-muted',
  positive: 'bg-positive-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  info: 'bg-info-soft',
  violet: 'bg-violet-soft',
  accent: 'bg-accent',
};

type ColorToken = 'background' | 'background-transparent' | 'glow-start' | 'glow-end' | 'muted' | 'accent' | 'on-accent' | 'on-media';

/** Returns a token of `global.css`, for a prop that takes no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
