import type { ReactNode } from 'react';
import type { CommandAction } from '@/types/command';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldContext, useFieldError } from '@/components/form/form-context';
import { Button, ListRow, Sheet } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { getControlValues } from '@/lib/protocol/control-text';
import { PASSWORD_MASK } from '@/lib/protocol/redaction';
import { renderPreview } from '@/lib/protocol/template-preview';
import { findPlaceholderError } from '@/lib/protocol/template-validation';
import { cleanText } from '@/lib/protocol/text-normalization';
import { TemplateEditor } from './template-editor';

/** The form field for the template of `action`: a row with its preview or error, which opens the template's sheet. */
export function TemplateRow({ action }: { action: CommandAction }): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const field = useFieldContext<string>();
  const error = useFieldError();
  const attributeCode = useStore(field.form.store, state => (action === 'zoneSet' && state.values.attributeCodes.normal) || 'normal');
  const [isEditing, setIsEditing] = useState(false);

  const title = t(`commands.actions.${action}`);
  const template = cleanText(field.state.value);
  const canRender = error === undefined && findPlaceholderError(template, action) === null;
  const previewText = canRender ? renderPreview(template, action, { ...getControlValues(panel, PASSWORD_MASK), attr: attributeCode }) : '';

  return (
    <>
      <ListRow
        icon={error === undefined ? undefined : 'alert-circle'}
        tone="danger"
        title={title}
        subtitle={error ?? (previewText || t('profiles.editor.noTemplate'))}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title={title} onClose={() => setIsEditing(false)}>
          <TemplateEditor action={action} initialTemplate={field.state.value} previewText={previewText} error={error} onChange={field.handleChange} />
          <Button className="mt-1" label={t('profiles.editor.done')} onPress={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}
