import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListRow, Sheet, type IconSource } from '@/components/ui';

interface PickerSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly { value: Value; label: string; hint?: string; icon?: IconSource }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function PickerSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: PickerSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option, index) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.hint}
            divided={index > 0}
            trailing={option.value === value && <Icon icon={Check} tone="primary" />}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
