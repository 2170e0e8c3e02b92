import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { Timestamp } from '@/features/study/shared/timestamp';
import { useRecordAction } from '@/features/study/shared/use-record-action';
import type { ConflictVersion } from '@/features/sync/study-data';
import { useNoteActions } from '@/features/sync/use-notes';
import { colors, spacing } from '@/theme';

interface ConflictVersionCardProps {
  noteId: string;
  version: ConflictVersion;
  onRestore: () => void;
}

const COLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

/** Text that lost a conflict. Its actions need an entitlement; reading it does not. */
export function ConflictVersionCard({
  noteId,
  version,
  onRestore,
}: ConflictVersionCardProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const hasPremium = useHasPremium();
  const runAction = useRecordAction();
  const { dismissConflictVersion } = useNoteActions();
  const [isCollapsed, setIsCollapsed] = useState(version.body.length > COLLAPSED_LENGTH);
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);

  const dismissVersion = (): void => {
    setIsConfirmingDismissal(false);
    void runAction({
      write: () => dismissConflictVersion(noteId, version.id),
      successMessage: t('versions.dismissed'),
    });
  };

  return (
    <View style={[cardStyles.card, styles.card]}>
      <Timestamp value={version.updatedAt} />
      <AppText
        variant="prose"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {version.body}
      </AppText>
      <ChipGroup>
        {hasPremium && (
          <>
            <Chip icon="arrow-undo-outline" label={t('versions.restore')} onPress={onRestore} />
            <Chip
              icon="trash-outline"
              label={t('common:dismiss')}
              onPress={() => setIsConfirmingDismissal(true)}
            />
          </>
        )}
        {isCollapsed && (
          <Chip
            icon="chevron-down"
            label={t('versions.expand')}
            onPress={() => setIsCollapsed(false)}
          />
        )}
      </ChipGroup>
      {isConfirmingDismissal && (
        <ConfirmDialog
          isDestructive
          title={t('versions.dismissTitle')}
          message={t('versions.dismissMessage')}
          confirmLabel={t('common:dismiss')}
          onConfirm={dismissVersion}
          onCancel={() => setIsConfirmingDismissal(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceLow,
  },
});
