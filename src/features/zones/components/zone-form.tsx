import type { ReactNode } from 'react';
import type { Zone } from '@/lib/database/schema';
import type { ZoneValues } from '@/lib/schemas/zone';
import type { SensorType } from '@/types/zone';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { ListGroup } from '@/components/ui';
import { useSetupTemplate } from '@/hooks/use-setup-template';
import { createSendableNameSchema } from '@/lib/schemas/setup-name';
import { zoneSchema } from '@/lib/schemas/zone';
import { requestConfirmation } from '@/stores/confirmation-store';
import { SENSOR_TYPES, ZONE_ATTRIBUTES } from '@/types/zone';
import { LIFE_SAFETY_SENSOR_TYPES, SENSOR_ICONS, USUAL_ATTRIBUTES } from '../sensor-types';

/** What follows the save. */
export type SubmitIntent = 'close' | 'next' | 'send';

type ZoneFormProps = {
  zone: Zone;
  hasNextZone: boolean;
  header: ReactNode;
  /** Shown above the fields. */
  children: ReactNode;
  onSubmit: (values: ZoneValues, intent: SubmitIntent) => Promise<void>;
};

const SWITCH_FIELDS = ['bypass', 'delayAlarm', 'siren'] as const;

function bypassesLifeSafetySensor({ bypass, sensorType }: ZoneValues): boolean {
  return bypass && LIFE_SAFETY_SENSOR_TYPES.includes(sensorType);
}

export function ZoneForm({ zone, hasNextZone, header, children, onSubmit }: ZoneFormProps): ReactNode {
  const { t } = useTranslation();
  const { template, canSend, getLocalOnlyHint } = useSetupTemplate('zoneSet');
  const { code, name, attribute, sensorType, bypass, delayAlarm, siren } = zone;

  function confirmBypass(values: ZoneValues): Promise<boolean> {
    return requestConfirmation({
      title: t('zones.bypassQuestion.title'),
      description: t('zones.bypassQuestion.description', { name: values.name }),
      confirmLabel: t('zones.bypassQuestion.confirm'),
      isDestructive: true,
    });
  }

  const form = useAppForm({
    defaultValues: { code, name, attribute, sensorType, bypass, delayAlarm, siren },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: zoneSchema.extend({ name: createSendableNameSchema(template) }) },
    onSubmitMeta: 'close' as SubmitIntent,
    onSubmit: async ({ value, meta: intent, formApi }) => {
      const values = zoneSchema.parse(value);
      if (bypassesLifeSafetySensor(values) && !bypassesLifeSafetySensor(zone) && !await confirmBypass(values)) {
        return;
      }
      await onSubmit(values, intent);
      formApi.reset(values, { keepDefaultValues: true });
    },
  });

  /** Keeps an attribute that the user chose in this form, and the saved attribute of the saved sensor type. */
  function suggestAttribute(newSensorType: SensorType): void {
    if (!form.getFieldMeta('attribute')?.isDirty) {
      form.setFieldValue('attribute', newSensorType === zone.sensorType ? zone.attribute : USUAL_ATTRIBUTES[newSensorType], { dontUpdateMeta: true });
    }
  }

  const sensorOptions = SENSOR_TYPES.map(value => ({ value, title: t(`zones.sensorTypes.${value}`), ...SENSOR_ICONS[value] }));
  const attributeOptions = ZONE_ATTRIBUTES.map(value => ({
    value,
    title: t(`zones.attributes.${value}.title`),
    subtitle: t(`zones.attributes.${value}.description`),
  }));
  const footer = (
    <>
      <View className="flex-row items-center gap-2">
        <View className="grow"><form.SubmitButton variant={canSend ? 'secondary' : 'primary'} label={t('common.save')} meta="close" /></View>
        {hasNextZone && <View className="shrink grow"><form.SubmitButton variant="secondary" label={t('zones.saveAndNext')} meta="next" /></View>}
      </View>
      <form.SubmitButton variant={canSend ? 'primary' : 'secondary'} label={t('sync.sendToPanel')} disabled={!canSend} meta="send" />
    </>
  );

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <ScrollScreen header={header} footer={footer}>
        {children}
        <form.AppField name="name">
          {field => <field.TextField label={t('zones.name')} placeholder={t('zones.namePlaceholder')} hint={getLocalOnlyHint('name') ?? t('sync.nameHint')} />}
        </form.AppField>
        <form.AppField name="sensorType" listeners={{ onChange: ({ value }) => suggestAttribute(value) }}>
          {field => <field.SelectField label={t('zones.sensorType')} hint={t('zones.sensorTypeHint')} options={sensorOptions} />}
        </form.AppField>
        <form.AppField name="attribute">
          {field => (
            <field.SelectField
              label={t('zones.attribute')}
              hint={getLocalOnlyHint('attr') ?? t(`zones.attributes.${field.state.value}.description`)}
              options={attributeOptions}
            />
          )}
        </form.AppField>
        <ListGroup>
          {SWITCH_FIELDS.map(fieldName => (
            <form.AppField key={fieldName} name={fieldName}>
              {field => <field.SwitchRow title={t(`zones.${fieldName}.title`)} subtitle={getLocalOnlyHint(fieldName) ?? t(`zones.${fieldName}.description`)} />}
            </form.AppField>
          ))}
        </ListGroup>
      </ScrollScreen>
    </form.AppForm>
  );
}
