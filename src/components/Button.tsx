import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';

const KINDS = {
  filled: { frame: 'border-accent bg-accent', tone: 'onFill' },
  bordered: { frame: 'border-line bg-card', tone: 'ink' },
  plain: { frame: 'border-transparent', tone: 'link' },
  destructive: { frame: 'border-danger bg-danger', tone: 'onFill' },
  risky: { frame: 'border-line bg-card', tone: 'dangerInk' },
} satisfies Record<string, { frame: string; tone: Tone }>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'filled', icon, isBusy, isDisabled, className = '' } = props;
  const { frame, tone } = KINDS[kind];
  const palette = usePalette();
  const opacity = isDisabled ? 'opacity-40' : 'active:opacity-70';
  return (
    <Pressable
      // With another label it is another button, which a finger that is already down never chose.
      key={label}
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control border px-4 py-3 ${frame} ${opacity} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[tone]} />
      ) : (
        icon && <Icon of={icon} tone={tone} />
      )}
      <Text look="control" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
