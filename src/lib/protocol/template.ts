export const PLACEHOLDERS = [
  'pwd',
  'userSlot',
  'oneKeyMode',
  'zone',
  'zoneNumber',
  'name',
  'attr',
  'bypass',
  'delayAlarm',
  'siren',
  'pos',
  'notify',
  'enabled',
  'days',
  't1',
  't2',
  'armMode',
  'num',
  'numberKind',
  'account',
  'cycleHours',
] as const;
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
