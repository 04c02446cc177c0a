import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useT } from '@/i18n';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also its name for screen readers. */
  placeholder: string;
}

export function SearchField({ frameStyle, ...rest }: SearchFieldProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      aria-label={rest.placeholder}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        rest.value !== '' && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => rest.onChangeText('')} />
        )
      }
      {...rest}
      frameStyle={[styles.frame, frameStyle]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  frame: {
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.pill,
    borderColor: colors.line,
    boxShadow: shadow.card,
  },
}));
