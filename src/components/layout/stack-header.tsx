import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  /** One IconButton. */
  children?: ReactNode;
};

export function StackHeader({ title, subtitle, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} className="text-center">{title}</Text>
        {subtitle !== undefined && <Text variant="caption" color="muted" numberOfLines={1} className="text-center">{subtitle}</Text>}
      </View>
      <View className="w-11">{children}</View>
    </View>
  );
}
