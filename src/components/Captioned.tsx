import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from './Text';

interface Props extends ComponentProps<typeof Text> {
  caption?: string;
  captionTone?: Tone;
}

/** A line of text with a small one below it. It takes its class name for the two together. */
export function Captioned(props: Props): ReactElement {
  const { caption, captionTone = 'muted', className, ...text } = props;
  return (
    <View className={className}>
      <Text {...text} />
      {caption !== undefined && (
        <Text look="small" tone={captionTone}>
          {caption}
        </Text>
      )}
    </View>
  );
}
