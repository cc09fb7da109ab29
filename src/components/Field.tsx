import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function Field({ label, error, ...input }: Props): ReactElement {
  const { muted } = usePalette();
  return (
    <View className="gap-1.5">
      <Text look="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={muted}
        autoCorrect={false}
        className={`min-h-12 rounded-control border bg-card px-4 py-3 font-regular text-[16px] text-ink ${error ? 'border-dangerInk' : 'border-edge'}`}
        {...input}
      />
      {error !== undefined && (
        <Text look="small" tone="dangerInk" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}
