import type { TemplateValues } from './template';
import type { CommandAction } from '@/types/command';
import type { Templates } from '@/types/profile';
import { ONE_KEY_MODES, USER_SLOTS } from '@/types/panel';
import { getControlValues } from './control-text';
import { PASSWORD_MASK } from './redaction';
import { listPlaceholders, PLACEHOLDERS, renderTemplate, splitTemplate, usesPlaceholder } from './template';
import { normalizeText } from './text-normalization';

type TemplateError = 'unknownPlaceholder' | 'unavailablePlaceholder' | 'sameAsDisarm' | 'sameAsAway';

/** Stands for any value of a setup record. A private-use character, so normalisation keeps it. */
const WILDCARD = '\uE000';

const WILDCARD_VALUES: TemplateValues = Object.fromEntries(PLACEHOLDERS.map(placeholder => [placeholder, WILDCARD]));

/** The template values for every combination of a panel's settings. */
const PANEL_VALUE_SETS = USER_SLOTS.flatMap(userSlot => ONE_KEY_MODES.map(oneKeyMode => ({
  ...WILDCARD_VALUES,
  ...getControlValues({ userSlot, oneKeyMode }, PASSWORD_MASK),
})));

export function findPlaceholderError(template: string, action: CommandAction): TemplateError | null {
  const { literals, names } = splitTemplate(template);
  const usesOnly = (placeholders: string[]): boolean => names.every(name => placeholders.includes(name));
  if (!usesOnly(PLACEHOLDERS) || literals.some(literal => /[{}]/.test(literal))) {
    return 'unknownPlaceholder';
  }
  return usesOnly(listPlaceholders(action)) ? null : 'unavailablePlaceholder';
}

/** Panels may ignore case and spaces, so texts that differ only in those count as equal. */
function renderComparableText(template: string, values: TemplateValues): string {
  return normalizeText(renderTemplate(template, values)).replaceAll(' ', '');
}

function matchesWildcardPattern(text: string, pattern: string): boolean {
  const [prefix = '', ...infixes] = pattern.split(WILDCARD);
  const suffix = infixes.pop();
  if (suffix === undefined) {
    return text === prefix;
  }
  let offset = prefix.length;
  for (const infix of infixes) {
    const infixIndex = text.indexOf(infix, offset);
    if (infixIndex === -1) {
      return false;
    }
    offset = infixIndex + infix.length;
  }
  return text.startsWith(prefix) && text.slice(offset).endsWith(suffix);
}

/** True if some values make `action` render the text of `controlAction`. */
function canRenderSameText(templates: Templates, action: CommandAction, controlAction: CommandAction): boolean {
  const controlTemplate = templates[controlAction];
  if (controlTemplate === '' || findPlaceholderError(controlTemplate, controlAction) !== null) {
    return false;
  }
  const bothTemplates = controlTemplate + templates[action];
  const dependsOnPanel = usesPlaceholder(bothTemplates, 'userSlot') || usesPlaceholder(bothTemplates, 'oneKeyMode');
  return (dependsOnPanel ? PANEL_VALUE_SETS : PANEL_VALUE_SETS.slice(0, 1)).some(values => matchesWildcardPattern(
    renderComparableText(controlTemplate, values),
    renderComparableText(templates[action], values),
  ));
}

export function findTemplateError(templates: Templates, action: CommandAction): TemplateError | null {
  const placeholderError = findPlaceholderError(templates[action], action);
  if (placeholderError !== null) {
    return placeholderError;
  }
  // Only Disarm authenticates, so another action with its text would bypass the app lock.
  if (action !== 'disarm' && canRenderSameText(templates, action, 'disarm')) {
    return 'sameAsDisarm';
  }
  return action === 'home' && canRenderSameText(templates, action, 'away') ? 'sameAsAway' : null;
}
