import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tones, type Ink } from '@/theme';

const VARIANTS = {
  hero: 'font-bold text-[30px] leading-[38px]',
  heading: 'font-bold text-[22px] leading-[28px]',
  title: 'font-bold text-[17px] leading-[22px]',
  strong: 'font-medium text-[16px] leading-[21px]',
  body: 'font-regular text-[16px] leading-[22px]',
  label: 'font-medium text-[14px] leading-[18px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  tiny: 'font-medium text-[12px] leading-[16px]',
};

const LARGEST_TEXT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Captions are grey unless told otherwise. */
  ink?: Ink;
}

const inkClass = (ink: Ink) => (ink === 'plain' ? 'text-ink' : ink === 'white' ? 'text-white' : tones[ink].ink);

export function Text({
  variant = 'body',
  ink = variant === 'caption' ? 'grey' : 'plain',
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={`${VARIANTS[variant]} ${inkClass(ink)} ${className}`}
      {...props}
    />
  );
}
