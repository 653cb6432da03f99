import { BUILT_IN_PROFILES, DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { listPlaceholders } from '@/lib/protocol/template';
import { renderPreview } from '@/lib/protocol/template-preview';
import { COMMAND_ACTIONS } from '@/types/command';
import { profileSchema } from './profile';

function listIssues(changes) {
  const issues = profileSchema.safeParse({ ...DEFAULT_PROFILE, ...changes }).error?.issues ?? [];
  return issues.map(issue => [issue.path.join('.'), issue.message]);
}

function listTemplateIssues(templates) {
  return listIssues({ templates: { ...DEFAULT_PROFILE.templates, ...templates } });
}

it.each(BUILT_IN_PROFILES)('accepts the built-in profile $id', (profile) => {
  expect(listIssues(profile)).toEqual([]);
});

it('accepts several empty templates', () => {
  expect(listTemplateIssues({ away: '', home: '', disarm: '' })).toEqual([]);
});

it.each([
  [{ away: '{password}1' }, 'away', 'unknownPlaceholder'],
  [{ disarm: '{pwd 0' }, 'disarm', 'unknownPlaceholder'],
  [{ away: '{pwd}{zone}' }, 'away', 'unavailablePlaceholder'],
  [{ home: '{pwd}1' }, 'home', 'sameAsAway'],
  [{ away: '{pwd}0' }, 'away', 'sameAsDisarm'],
  [{ disarm: '{pwd}OFF', relay1Off: '{pwd} off' }, 'relay1Off', 'sameAsDisarm'],
  [{ disarm: '{pwd}#4', query: '{pwd}#{userSlot}' }, 'query', 'sameAsDisarm'],
  [{ zoneSet: '{pwd}{name}' }, 'zoneSet', 'sameAsDisarm'],
  [{ query: '{pwd}9\n{pwd}0' }, 'query', 'lineBreak'],
  [{ away: '98761' }, 'away', 'literalPassword'],
  [{ away: 'A'.repeat(501) }, 'away', 'templateTooLong'],
])('rejects %j in %s as %s', (templates, action, errorName) => {
  expect(listTemplateIssues(templates)).toEqual([[`templates.${action}`, `profiles.errors.${errorName}`]]);
});

it.each([
  [{ name: ' ' }, 'name', 'nameRequired'],
  [{ baseProfileId: 'missing' }, 'baseProfileId', 'baseProfile'],
  [{ taughtPhrases: [{ text: 'Inserito', meaning: 'missing', zoneCode: null }] }, 'taughtPhrases.0.meaning', 'phraseMeaning'],
])('rejects %j', (changes, path, errorName) => {
  expect(listIssues(changes)).toEqual([[path, `profiles.errors.${errorName}`]]);
});

it('rejects a profile that lacks a template', () => {
  expect(profileSchema.safeParse({ ...DEFAULT_PROFILE, templates: { away: '{pwd}1' } }).success).toBe(false);
});

it('omits empty attribute codes', () => {
  expect(profileSchema.parse({ ...DEFAULT_PROFILE, attributeCodes: { normal: ' 1 ', delay: ' ' } }).attributeCodes).toEqual({ normal: '1' });
});

it.each(COMMAND_ACTIONS)('can preview every placeholder that %s accepts', (action) => {
  const template = listPlaceholders(action).map(placeholder => `{${placeholder}}`).join('#');

  expect(renderPreview(template, action)).toMatch(/^••••(?:#[^{}#]+)+$/);
});
