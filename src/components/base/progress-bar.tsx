import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ProgressBar({ label, percentage }: { label: string; percentage: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className="h-2 overflow-hidden rounded-full bg-foreground/8"
    >
      <View className="h-full rounded-full bg-positive" style={{ width: `${percentage}%` }} />
    </View>
  );
}
