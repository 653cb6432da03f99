import type { CommandAction } from '@/types/command';

const COMMON_PLACEHOLDERS = ['pwd', 'userSlot'] as const;

const ACTION_PLACEHOLDERS = {
  oneKey: ['oneKeyMode'],
  zoneSet: ['zone', 'zoneNumber', 'name', 'attr', 'bypass', 'delayAlarm', 'siren'],
  rfidSet: ['pos', 'name', 'zone', 'zoneNumber', 'notify'],
  schedSet: ['pos', 'enabled', 'days', 't1', 't2', 'armMode'],
  numbersSet: ['numberKind', 'pos', 'num'],
  cidSet: ['enabled', 'num', 'account', 'cycleHours'],
} as const;

export const PLACEHOLDERS = [...new Set([...COMMON_PLACEHOLDERS, ...Object.values(ACTION_PLACEHOLDERS).flat()])];
export type Placeholder = typeof PLACEHOLDERS[number];
export type TemplateValues = Partial<Record<Placeholder, string | number | boolean>>;

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** Substitutes literally and in one pass, so a value is never read as a placeholder. Booleans render as 1 and 0. */
export function renderTemplate(template: string, values: TemplateValues): string {
  const valuesByName = new Map(Object.entries(values));
  return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => {
    const value = valuesByName.get(name);
    if (value === undefined) {
      throw new Error(`Template placeholder {${name}} has no value`);
    }
    return String(typeof value === 'boolean' ? Number(value) : value);
  });
}

export function usesPlaceholder(template: string, placeholder: Placeholder): boolean {
  return template.includes(`{${placeholder}}`);
}

/** Returns the placeholders that have a value when the template of `action` is rendered. */
export function listPlaceholders(action: CommandAction): Placeholder[] {
  const placeholdersByAction: Partial<Record<CommandAction, readonly Placeholder[]>> = ACTION_PLACEHOLDERS;
  return [...COMMON_PLACEHOLDERS, ...placeholdersByAction[action] ?? []];
}

/** Splits `template` into its placeholder names and the literal text around them. `literals` has one more element. */
export function splitTemplate(template: string): { literals: string[]; names: string[] } {
  const parts = template.split(PLACEHOLDER_PATTERN);
  return { literals: parts.filter((_, index) => index % 2 === 0), names: parts.filter((_, index) => index % 2 === 1) };
}
