import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement, type Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { readCounterInput } from '@loyalty/shared/rules/codes';
import { IconButton, Input } from '@/components/ui';
import { useT } from '@/i18n';

interface CodeFieldProps {
  ref: Ref<TextInput>;
  onSubmit(text: string): void;
}

/** Takes a typed short code, a reward's code, or whatever a keyboard-wedge scanner types before its Enter. */
export function CodeField({ ref, onSubmit }: CodeFieldProps): ReactElement {
  const t = useT();
  const [text, setText] = useState('');

  function submit(typed: string): void {
    if (!typed.trim()) return;
    onSubmit(typed);
    // A mistyped code stays, to be corrected.
    if (readCounterInput(typed).kind === 'foreign') return;
    setText('');
    Keyboard.dismiss();
  }

  return (
    <Input
      ref={ref}
      leftToRight
      selectTextOnFocus
      aria-label={t('counter.codeField')}
      placeholder={t('counter.codeField')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      value={text}
      onChangeText={setText}
      // A scanner's Enter can arrive before its last characters have been rendered.
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      trailing={
        <IconButton
          mirrored
          icon={ArrowRight}
          tone="primary"
          label={t('counter.find')}
          onPress={() => submit(text)}
        />
      }
    />
  );
}
