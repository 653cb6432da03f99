import type { ReactNode } from 'react';
import type { PresetUrls } from '@/lib/camera/brand-presets';
import type { BrandPresetInput } from '@/lib/schemas/camera';
import { revalidateLogic } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '@/components/form/use-app-form';
import { Button, Sheet } from '@/components/ui';
import { buildPresetUrls, CAMERA_BRANDS } from '@/lib/camera/brand-presets';
import { brandPresetSchema } from '@/lib/schemas/camera';
import { URL_INPUT_PROPS } from './input-props';

const BRAND_OPTIONS = CAMERA_BRANDS.map(brand => ({ value: brand, title: brand }));
const DEFAULT_VALUES: BrandPresetInput = { brand: 'Axis', host: '' };

export function BrandPresetButton({ onApply }: { onApply: (urls: PresetUrls) => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so closing the sheet loses no input.
  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: brandPresetSchema },
    onSubmit: ({ value }) => {
      const { brand, host } = brandPresetSchema.parse(value);
      onApply(buildPresetUrls(brand, host));
      setIsOpen(false);
    },
  });

  return (
    <>
      <Button variant="secondary" icon="auto-fix" label={t('camera.preset.button')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('camera.preset.button')} description={t('camera.preset.description')} onClose={() => setIsOpen(false)}>
          <form.AppForm>
            <form.AppField name="brand">
              {field => <field.ChipField label={t('camera.preset.brand')} options={BRAND_OPTIONS} />}
            </form.AppField>
            <form.AppField name="host">
              {field => <field.TextField isInSheet label={t('camera.preset.host')} hint={t('camera.preset.hostHint')} placeholder="192.168.1.20" {...URL_INPUT_PROPS} />}
            </form.AppField>
            <form.SubmitButton label={t('camera.preset.apply')} />
          </form.AppForm>
        </Sheet>
      )}
    </>
  );
}
