import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { LockBadge, useLockableLabel } from '@/components/lock-badge';
import { FigureIdAvatar } from '@/features/study/shared/figure-id-avatar';
import { RecordCard } from '@/features/study/shared/record-card';
import type { StudySetInput, SyncState } from '@/features/sync/study-data';
import { colors, radii, spacing } from '@/theme';

interface StudySetCardProps {
  /** A user's set, or a starter lesson, which has no `syncState`. */
  studySet: StudySetInput & { syncState?: SyncState };
  isLocked: boolean;
  onPress: () => void;
  onRetry?: () => void;
}

const MAX_AVATAR_COUNT = 5;

export function StudySetCard({
  studySet: { title, theme, figureIds, syncState },
  isLocked,
  onPress,
  onRetry,
}: StudySetCardProps): ReactElement {
  const { t } = useTranslation();
  const lockableLabel = useLockableLabel(title, isLocked);
  return (
    <RecordCard
      label={isLocked ? lockableLabel : undefined}
      syncState={syncState}
      onPress={onPress}
      onRetry={onRetry}
      footer={
        <>
          <View style={styles.avatars}>
            {figureIds.slice(0, MAX_AVATAR_COUNT).map((figureId) => (
              <View key={figureId} style={styles.avatar}>
                <FigureIdAvatar figureId={figureId} size={30} />
              </View>
            ))}
          </View>
          <AppText variant="captionStrong" color="textSecondary">
            {t('figureCount', { count: figureIds.length })}
          </AppText>
        </>
      }
    >
      <View style={styles.titleRow}>
        <AppText variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {isLocked ? <LockBadge /> : <Icon name="chevron-forward" size={18} color="textMuted" />}
      </View>
      {theme !== '' && (
        <AppText color="textSecondary" numberOfLines={2} style={styles.theme}>
          {theme}
        </AppText>
      )}
    </RecordCard>
  );
}

const AVATAR_OVERLAP = 5;

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontSize: 20, lineHeight: 26 },
  theme: { fontSize: 14, lineHeight: 20 },
  avatars: { flexDirection: 'row', paddingRight: AVATAR_OVERLAP },
  avatar: {
    marginRight: -AVATAR_OVERLAP,
    borderRadius: radii.full,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
});
