import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['space'];
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'gap', align, justify, fill, style, ...rest }: StackProps): ReactElement {
  const { space } = useTheme();
  return (
    <View
      {...rest}
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
    />
  );
}

export function Row({
  wrap,
  align = 'center',
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column {...rest} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
