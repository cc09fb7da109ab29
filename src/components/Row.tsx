import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { ROOM_FOR_ICON, useRoom } from '@/hooks/useRoom';

import { Captioned } from './Captioned';
import { Icon, IconTile, type TileTone } from './Icon';
import { Text } from './Text';

interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  icon?: LucideIcon;
  tone?: TileTone;
  title: string;
  subtitle?: string;
  /** Shown in a pill. */
  value?: string;
  isValueMuted?: boolean;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row(props: RowProps): ReactElement {
  const {
    icon,
    tone = 'link',
    title,
    subtitle,
    value,
    isValueMuted = tone === 'muted',
    trailing,
    onPress,
    ...access
  } = props;
  const room = useRoom();
  const frame = 'min-h-[56px] flex-row items-center gap-3 py-3';
  const contents = (
    <>
      {icon && room >= ROOM_FOR_ICON && <IconTile of={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Captioned
          look="control"
          tone={tone === 'link' ? 'ink' : tone}
          caption={subtitle}
          className="shrink"
        >
          {title}
        </Captioned>
        {value !== undefined && <Pill label={value} isMuted={isValueMuted} />}
      </View>
      {trailing !== undefined
        ? trailing
        : onPress && <Icon of={ChevronRight} tone="muted" size={18} />}
    </>
  );
  if (!onPress) return <View className={frame}>{contents}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${frame} active:opacity-60`} {...access}>
      {contents}
    </Pressable>
  );
}

function Pill({ label, isMuted }: { label: string; isMuted: boolean }): ReactElement {
  return (
    <View className={`shrink rounded-full px-2.5 py-1 ${isMuted ? 'bg-line' : 'bg-tint'}`}>
      <Text look="label" tone={isMuted ? 'muted' : 'link'}>
        {label}
      </Text>
    </View>
  );
}
