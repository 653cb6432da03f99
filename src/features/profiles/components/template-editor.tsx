import type { ReactNode } from 'react';
import type { Placeholder } from '@/lib/protocol/template';
import type { CommandAction } from '@/types/command';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Section, TextField } from '@/components/ui';
import { listPlaceholders } from '@/lib/protocol/template';
import { TemplatePreview } from './template-preview';

type TemplateEditorProps = {
  action: CommandAction;
  initialTemplate: string;
  /** Empty if the template is empty or invalid. */
  previewText: string;
  error: string | undefined;
  onChange: (template: string) => void;
};

export function TemplateEditor({ action, initialTemplate, previewText, error, onChange }: TemplateEditorProps): ReactNode {
  const { t } = useTranslation();
  // Props reach a sheet's content one render late, which would make a controlled input lose its cursor.
  const [template, setTemplate] = useState(initialTemplate);
  const selectionRef = useRef<{ start: number; end: number }>(null);

  function changeTemplate(newTemplate: string): void {
    setTemplate(newTemplate);
    onChange(newTemplate);
  }

  function insertPlaceholder(placeholder: Placeholder): void {
    const { start, end } = selectionRef.current ?? { start: template.length, end: template.length };
    const textBeforeCursor = `${template.slice(0, start)}{${placeholder}}`;
    selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
    changeTemplate(textBeforeCursor + template.slice(end));
  }

  return (
    <>
      <TextField
        isInSheet
        multiline
        label={t('profiles.editor.template')}
        hint={t('profiles.editor.templateHint')}
        error={error}
        value={template}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={changeTemplate}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
        }}
      />
      {previewText !== '' && <TemplatePreview previewText={previewText} />}
      <Section title={t('profiles.editor.placeholders')}>
        <View className="flex-row flex-wrap gap-2">
          {listPlaceholders(action).map(placeholder => (
            <Chip
              key={placeholder}
              label={t(`profiles.placeholders.${placeholder}`)}
              accessibilityLabel={t('profiles.editor.insertPlaceholder', { name: t(`profiles.placeholders.${placeholder}`) })}
              trailingIcon="plus"
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
