import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme';

interface DirectionProps extends ViewProps {
  /** Holds this part one way whatever the language, such as a chart or a map. */
  direction?: 'ltr' | 'rtl';
}

/** Mirrors by layout direction rather than through I18nManager, which would need the app to restart. */
export function Direction({ direction: held, style, ...rest }: DirectionProps): ReactElement {
  const theme = useTheme();
  const direction = held ?? theme.direction;
  const onWeb = Platform.OS === 'web';
  return <View {...rest} {...(onWeb && { dir: direction })} style={[!onWeb && { direction }, style]} />;
}
