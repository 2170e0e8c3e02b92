import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { layout, spacing } from '@/theme';

import type { NoteFormState } from './use-note-form';

/** Displays the saved text, followed by the draft when one differs from it. */
export function ReadOnlyNoteBody({
  formState: { note, input, hasChanges },
}: {
  formState: NoteFormState;
}): ReactElement {
  const { t } = useTranslation('study');
  const hasDraft = hasChanges && input.body !== note?.body;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {note && (
        <AppText variant="prose" selectable>
          {note.body}
        </AppText>
      )}
      {hasDraft && (
        <>
          <AppText variant="overline" color="accent" role="heading">
            {t('draft.label')}
          </AppText>
          <AppText variant="prose" selectable>
            {input.body}
          </AppText>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: spacing.md,
  },
});
