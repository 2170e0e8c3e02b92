import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { dataset } from '@/dataset/dataset';
import type { GenealogyGroup } from '@/dataset/types';
import { colors, spacing } from '@/theme';

import type { SectionKind } from './comparison-sections';
import { COLUMN_GAP, LIST_PADDING } from './names-row';
import type { SectionText } from './section-text';

const SECTION_ICONS: Record<SectionKind, IconName> = {
  lukeOnly: 'leaf-outline',
  shared: 'git-merge-outline',
  different: 'git-branch-outline',
  disputed: 'help-circle-outline',
};

export function ColumnHeadings(): ReactElement {
  const { t } = useTranslation('genealogy');
  return (
    <View style={styles.columns}>
      {(['matthew', 'luke'] as const).map((gospel) => (
        <View key={gospel} accessible style={styles.column}>
          <AppText variant="overline" color="accent" align="center" maxFontSizeMultiplier={1.3}>
            {t(`column.${gospel}`)}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {t('nameCount', { count: dataset.genealogies[gospel].length })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function SectionHeading({
  kind,
  text,
}: {
  kind: SectionKind;
  text: SectionText;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Icon name={SECTION_ICONS[kind]} color="accent" />
      <AppText variant="heading" role="heading" align="center">
        {text.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {text.summary}
      </AppText>
    </View>
  );
}

interface GroupHeadingProps {
  group: GenealogyGroup;
  groupNumber: number;
}

export function GroupHeading({ group, groupNumber }: GroupHeadingProps): ReactElement {
  const { t } = useTranslation('genealogy');
  const groupCount = dataset.genealogies.matthewGroups.length;
  return (
    <View accessible style={styles.group}>
      <AppText variant="overline" color="accent">
        {t('group', { groupNumber, groupCount })}
      </AppText>
      <AppText variant="meaning" color="textSecondary">
        {group.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: LIST_PADDING,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  column: { flex: 1 },
  section: { alignItems: 'center', gap: 2, paddingTop: spacing.xl, paddingBottom: spacing.md },
  group: { paddingVertical: spacing.sm },
});
