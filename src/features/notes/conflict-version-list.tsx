import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ConfirmDialog } from '@/components/confirm-dialog';
import type { ConflictVersion, Note } from '@/features/sync/study-data';
import { layout, spacing } from '@/theme';

import { ConflictVersionCard } from './conflict-version-card';

interface ConflictVersionListProps {
  note: Note;
  /** Called after the user has confirmed that `version` replaces the editor's text. */
  onRestore: (version: ConflictVersion) => void;
}

export function ConflictVersionList({ note, onRestore }: ConflictVersionListProps): ReactElement {
  const { t } = useTranslation('notes');
  const [versionToRestore, setVersionToRestore] = useState<ConflictVersion | null>(null);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant="caption" color="textSecondary">
        {t('versions.explanation')}
      </AppText>
      {note.conflictVersions.map((version) => (
        <ConflictVersionCard
          key={version.id}
          noteId={note.id}
          version={version}
          onRestore={() => setVersionToRestore(version)}
        />
      ))}
      {versionToRestore && (
        <ConfirmDialog
          title={t('versions.restoreTitle')}
          message={t('versions.restoreMessage')}
          confirmLabel={t('versions.restore')}
          onConfirm={() => onRestore(versionToRestore)}
          onCancel={() => setVersionToRestore(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: layout.screenPadding } });
