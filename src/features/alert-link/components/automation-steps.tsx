import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card, Chip, Section, Text } from '@/components/ui';

const PLATFORMS = ['ios', 'android'] as const;
const PLATFORM_STEPS = ['create', 'trigger', 'encode', 'open'] as const;

export function AutomationSteps({ simNumber }: { simNumber: string }): ReactNode {
  const { t } = useTranslation();
  const [platform, setPlatform] = useState<typeof PLATFORMS[number]>(Platform.OS === 'ios' ? 'ios' : 'android');
  const steps = [
    t('alertLink.copyStep'),
    ...PLATFORM_STEPS.map(step => t(`alertLink.${platform}.steps.${step}`, { simNumber })),
    t('alertLink.testStep'),
  ];

  return (
    <Section title={t('alertLink.stepsTitle')} footnote={t(`alertLink.${platform}.footnote`)}>
      <View role="radiogroup" aria-label={t('alertLink.stepsTitle')} className="flex-row gap-2">
        {PLATFORMS.map(option => (
          <Chip key={option} role="radio" label={t(`alertLink.${option}.name`)} isSelected={option === platform} onPress={() => setPlatform(option)} />
        ))}
      </View>
      <Card className="gap-3.5 p-3.5">
        {steps.map((step, stepIndex) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center self-start rounded-full bg-positive-soft">
              <Text variant="label" color="positive">{stepIndex + 1}</Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
