import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const { glow } = usePalette();
  return (
    <View
      className="rounded-card border border-line bg-card px-4"
      style={{ boxShadow: `0 8px 18px ${glow}` }}
    >
      {children}
    </View>
  );
}

interface SectionProps {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text look="section" tone="muted" role="heading" className="px-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A section that is one card of rows, with hairlines between them. */
export function Group({ title, children }: SectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {Children.toArray(children).map((row, position) => (
          <View key={position} className={position > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </Section>
  );
}
