import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PickerSheet } from '@/components/profile/PickerSheet';
import { Icon, Text, Touchable } from '@/components/ui';
import { useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { makeStyles, ThemeScope } from '@/theme';

export function BranchPicker(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { workplace, branch, selectBranch } = useWorkplace();
  const [choosing, setChoosing] = useState(false);
  const name = (
    <Text level={1} variant="heading" numberOfLines={1} style={styles.name}>
      {branch.name}
    </Text>
  );
  if (workplace.branches.length === 1) return <View style={styles.row}>{name}</View>;
  return (
    <>
      <Touchable
        aria-label={t('counter.changeBranch', { name: branch.name })}
        style={styles.row}
        onPress={() => setChoosing(true)}
      >
        {name}
        <Icon icon={ChevronDown} tone="text" />
      </Touchable>
      <ThemeScope>
        <PickerSheet
          visible={choosing}
          title={t('counter.branch')}
          options={workplace.branches.map((each) => ({ value: each.id, label: each.name }))}
          value={branch.id}
          onChange={selectBranch}
          onClose={() => setChoosing(false)}
        />
      </ThemeScope>
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: {
    flexGrow: 1,
    flexBasis: 80,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
}));
