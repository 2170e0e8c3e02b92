import { CommonActions, useNavigation, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { TabHeader } from '@/components/tab-header';
import { NotesList } from '@/features/notes/notes-list';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { StudySetsList } from '@/features/study-sets/study-sets-list';

const SECTIONS = {
  notes: { List: NotesList, editorRoute: 'NoteEditor' },
  studySets: { List: StudySetsList, editorRoute: 'StudySetEditor' },
} as const;

type Section = keyof typeof SECTIONS;

interface StudyScreenProps {
  route: RouteProp<{ Study: { section: Section } | undefined }>;
}

export function StudyScreen({ route }: StudyScreenProps): ReactElement {
  const { t } = useTranslation(['study', 'common', 'notes', 'studySets']);
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const runWithPremium = usePremiumGate();
  const section = route.params?.section ?? 'notes';
  const { List, editorRoute } = SECTIONS[section];

  return (
    <Screen isTab>
      <TabHeader title={t('common:tabs.study')}>
        <IconButton
          icon="add"
          variant={hasPremium ? 'primary' : 'neutral'}
          label={t(`${section}:new`)}
          isLocked={!hasPremium}
          onPress={() =>
            runWithPremium({ feature: section }, () => navigation.navigate(editorRoute, {}))
          }
        />
      </TabHeader>
      <SegmentedControl<Section>
        options={[
          { value: 'notes', label: t('sections.notes') },
          { value: 'studySets', label: t('sections.studySets') },
        ]}
        selectedValue={section}
        onSelect={(value) => navigation.dispatch(CommonActions.setParams({ section: value }))}
      />
      <List />
    </Screen>
  );
}
