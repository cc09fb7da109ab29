import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyPage({ icon, title, message, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-8">
      <IconTile of={icon} isLarge />
      <Text look="heading" role="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-4 min-w-44 gap-2">{children}</View>
    </View>
  );
}
