import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Icon } from '@/components/icon';
import { RowSeparator } from '@/components/row-separator';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Touchable } from '@/components/touchable';
import { findFigure, getKnownFigures } from '@/dataset/dataset';
import { usePdfExport } from '@/features/export/use-pdf-export';
import { useOpenFigure } from '@/features/figure/use-open-figure';
import { ActionBar } from '@/features/study/shared/action-bar';
import type { StudySetFields } from '@/features/sync/study-data-rules';
import { layout, spacing } from '@/theme';

import { OfflineStatus } from './offline-status';
import { SetFigureSummary } from './set-figure-summary';

interface LessonViewProps {
  lesson: StudySetFields;
  /** Names the kind of lesson, above its title. */
  kindLabel: string;
  headerActions: ReactNode;
  syncBadge?: ReactNode;
}

const LONG_TITLE_LENGTH = 32;

/** A user's study set or a starter lesson, with the actions that both offer. */
export function LessonView({
  lesson: { title, theme, figureIds },
  kindLabel,
  headerActions,
  syncBadge,
}: LessonViewProps): ReactElement {
  const { t } = useTranslation(['studySets', 'study', 'common']);
  const navigation = useNavigation();
  const { exportStudySet, isExporting } = usePdfExport();
  const knownFigureIds = getKnownFigures(figureIds).map((figure) => figure.id);
  const hasNoKnownFigure = knownFigureIds.length === 0;

  return (
    <Screen hasGradient>
      <ScreenHeader>{headerActions}</ScreenHeader>
      <FlashList
        data={figureIds}
        // Keyed by index, so that the views, which a screen reader follows, stay in lesson order.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => <LessonFigureRow figureId={item} position={index + 1} />}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.summary}>
            <AppText variant="overline" color="accent">
              {`${kindLabel} · ${t('common:figureCount', { count: figureIds.length })}`}
            </AppText>
            <AppText
              variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
              role="heading"
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            {theme !== '' && (
              <AppText variant="prose" color="textSecondary">
                {theme}
              </AppText>
            )}
            {syncBadge}
            <OfflineStatus figureIds={figureIds} />
          </View>
        }
      />
      <ActionBar
        secondary={{
          label: t('study:exportPdf'),
          icon: 'document-text-outline',
          isLoading: isExporting,
          disabled: hasNoKnownFigure,
          onPress: () => exportStudySet({ title, theme, figureIds: knownFigureIds }),
        }}
        primary={{
          label: t('detail.present'),
          icon: 'easel-outline',
          disabled: hasNoKnownFigure,
          onPress: () => navigation.navigate('Teaching', { title, figureIds: knownFigureIds }),
        }}
      />
    </Screen>
  );
}

function LessonFigureRow(props: { figureId: string; position: number }): ReactElement {
  const openFigure = useOpenFigure();
  const figure = findFigure(props.figureId);
  const summary = <SetFigureSummary {...props} detail="role" />;
  if (figure === undefined) return <View style={[cardStyles.row, styles.row]}>{summary}</View>;
  return (
    <Touchable style={[cardStyles.row, styles.row]} onPress={() => openFigure(figure)}>
      {summary}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
  summary: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
