import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { RelationshipType } from '@/dataset/types';
import { layout, spacing } from '@/theme';

import { LineSample } from './line-sample';

interface TypeCheckboxProps {
  type: RelationshipType;
  isChecked: boolean;
  onPress: () => void;
}

export function TypeCheckbox({ type, isChecked, onPress }: TypeCheckboxProps): ReactElement {
  const { t } = useTranslation('filters');
  const label = t(`type.${type}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      style={styles.row}
      onPress={onPress}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'textMuted'}
      />
      <AppText style={styles.label}>{label}</AppText>
      <LineSample type={type} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
