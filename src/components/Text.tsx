import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';

const LOOKS = {
  title: 'font-heavy text-[26px] leading-[32px]',
  heading: 'font-heavy text-[19px] leading-[25px]',
  strong: 'font-heavy text-[16px] leading-[22px]',
  control: 'font-strong text-[15px] leading-[20px]',
  body: 'font-regular text-[15px] leading-[22px]',
  small: 'font-regular text-[13px] leading-[18px]',
  label: 'font-strong text-[13px] leading-[18px]',
  tiny: 'font-strong text-[11px] leading-[15px]',
  section: 'font-heavy text-[11px] leading-[16px] uppercase tracking-[1px]',
};

// Text grows to twice its size, and headings and a chart's labels less, so that the longest word
// still fits the narrowest phone.
const MOST_GROWTH = 2;
const LESS_GROWTH: Partial<Record<keyof typeof LOOKS, number>> = {
  title: 1.5,
  heading: 1.7,
  tiny: 1.2,
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  onFill: 'text-onFill',
  dangerInk: 'text-dangerInk',
  goodInk: 'text-goodInk',
  warnInk: 'text-warnInk',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  look?: keyof typeof LOOKS;
  tone?: Tone;
}

export function Text({
  look = 'body',
  tone = 'ink',
  className = '',
  ...props
}: Props): ReactElement {
  return (
    <PlainText
      maxFontSizeMultiplier={LESS_GROWTH[look] ?? MOST_GROWTH}
      className={`${LOOKS[look]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
