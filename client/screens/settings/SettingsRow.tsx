import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';

interface SettingsRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string;
  isPending?: boolean;
  onPress?(): void;
}

export function SettingsRow({
  icon,
  color,
  isPending,
  onPress,
  ...props
}: SettingsRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      leading={<IconBadge icon={icon} color={color} />}
      trailing={
        isPending ? <ActivityIndicator aria-label="Working" color={colors.muted} /> : undefined
      }
      onPress={isPending ? undefined : onPress}
      {...props}
    />
  );
}
