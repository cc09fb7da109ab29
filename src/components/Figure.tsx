import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A small icon and a value, for list cards. */
export function Figure({ icon, value }: { icon: LucideIcon; value: string }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon of={icon} size={14} />
      <Text look="small" numberOfLines={1} className="shrink">
        {value}
      </Text>
    </View>
  );
}
