import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { StackHeader } from '@/components/layout/stack-header';
import { Text } from '@/components/ui';

const SCAN_STEPS = ['find', 'logIn', 'name'] as const;

const segmentStyles = tv({
  base: 'h-1 rounded-full',
  variants: { isReached: { true: 'bg-foreground', false: 'bg-foreground/15' } },
});

/** The header of the three steps that add a camera from a scan. */
export function ScanHeader({ currentStep }: { currentStep: typeof SCAN_STEPS[number] }): ReactNode {
  const { t } = useTranslation();
  const currentIndex = SCAN_STEPS.indexOf(currentStep);
  const label = t('camera.scan.stepLabel', { number: currentIndex + 1, total: SCAN_STEPS.length, title: t(`camera.scan.steps.${currentStep}`) });

  return (
    <>
      <StackHeader title={t('camera.form.addTitle')} />
      <View accessible aria-label={label} className="flex-row gap-2 px-5 pb-4">
        {SCAN_STEPS.map((step, index) => (
          <View key={step} className="flex-1 gap-1.5">
            <View className={segmentStyles({ isReached: index <= currentIndex })} />
            <Text variant={step === currentStep ? 'label' : 'caption'} color={step === currentStep ? 'default' : 'muted'} className="text-center">
              {t(`camera.scan.steps.${step}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
