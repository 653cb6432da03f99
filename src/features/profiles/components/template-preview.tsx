import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard, Text } from '@/components/ui';
import { measurePreview } from '@/lib/protocol/template-preview';

export function TemplatePreview({ previewText }: { previewText: string }): ReactNode {
  const { t } = useTranslation();
  const { encoding, length, limit } = measurePreview(previewText);
  const isOversized = length > limit;
  const isUnicode = encoding === 'UCS-2';

  return (
    <NoticeCard
      icon="message-text-outline"
      tone={isOversized || isUnicode ? 'warning' : 'positive'}
      title={previewText}
      subtitle={t('profiles.preview.length', { length, limit })}
    >
      {isUnicode && <Text variant="label" color="warning">{t('profiles.preview.unicode')}</Text>}
      {isOversized && <Text variant="label" color="warning">{t('profiles.preview.oversized')}</Text>}
    </NoticeCard>
  );
}
