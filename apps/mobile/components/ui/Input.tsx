import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** For codes, addresses and phone numbers, which keep their order in Arabic. */
  leftToRight?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** The bare box. Forms use `TextField`, which adds the label and the error. */
export function Input({
  invalid,
  leftToRight,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, frameStyle, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...(Platform.OS === 'web' && { 'aria-invalid': invalid })}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, leftToRight && styles.leftToRight, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, font, isRtl, radius, size, space }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  input: {
    ...font('regular'),
    // Below 16, Safari zooms the page on focus.
    fontSize: 17,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    color: colors.text,
    // Unlike Text, a field takes these literally on phones too.
    textAlign: isRtl ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  leftToRight: { writingDirection: 'ltr' },
}));
