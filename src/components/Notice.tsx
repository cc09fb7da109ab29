import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ToastMessage } from '@/stores/toast';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  good: { frame: 'bg-goodTint', ink: 'goodInk', icon: CircleCheck },
  warn: { frame: 'bg-warnTint', ink: 'warnInk', icon: TriangleAlert },
  danger: { frame: 'bg-dangerTint', ink: 'dangerInk', icon: CircleAlert },
} as const;

interface Props extends ToastMessage {
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A tinted card: a banner in a page, or the body of a toast. */
export function Notice(props: Props): ReactElement {
  const { frame, ink, icon } = TONES[props.tone];
  return (
    <View role="alert" className={`flex-row gap-3 rounded-card border border-line p-4 ${frame}`}>
      <Icon of={icon} tone={ink} />
      <View className="flex-1 gap-1">
        <Text look="control" tone={ink}>
          {props.title}
        </Text>
        {props.message !== undefined && <Text look="small">{props.message}</Text>}
        {props.children}
      </View>
      {props.trailing}
    </View>
  );
}
