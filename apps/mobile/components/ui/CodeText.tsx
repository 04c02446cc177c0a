import type { ReactElement } from 'react';
import { useTheme } from '@/theme';
import { Text, type TextProps } from './Text';

interface CodeTextProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A code that someone reads out or types: spaced, and left to right in Arabic too. */
export function CodeText({ variant = 'heading', style, ...rest }: CodeTextProps): ReactElement {
  const { fontSize = 0 } = useTheme().type(variant);
  return (
    <Text
      variant={variant}
      align="center"
      selectable
      {...rest}
      style={[{ writingDirection: 'ltr', letterSpacing: fontSize * 0.18 }, style]}
    />
  );
}
