import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { playSelectionHaptic } from '@/services/haptics';
import { layout, spacing } from '@/theme';

import { LifeDetails } from './life-details';
import { LifeAxis, LifeRow } from './life-row';
import { findAliveAtBirth, lives } from './lives';

/** The last generation born in Adam's lifetime. */
const INITIAL_FIGURE_ID = 'lamech-son-of-methuselah';

export function LifespansView(): ReactElement {
  const { t } = useTranslation('timeline');
  const [selectedLife, setSelectedLife] = useState(() =>
    lives.find(({ figureId }) => figureId === INITIAL_FIGURE_ID),
  );
  const aliveLives = selectedLife ? findAliveAtBirth(selectedLife) : [];

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <AppText variant="caption" color="textSecondary" style={styles.introduction}>
        {t('lifespans.introduction')}
      </AppText>
      <View>
        <LifeAxis />
      </View>
      {lives.map((life) => (
        <View key={life.figureId}>
          <LifeRow
            life={life}
            emphasis={
              life === selectedLife ? 'selected' : aliveLives.includes(life) ? 'alive' : 'other'
            }
            markedYear={selectedLife?.birthYear ?? 0}
            onPress={() => {
              playSelectionHaptic();
              setSelectedLife(life);
            }}
          />
          {life === selectedLife && <LifeDetails life={life} />}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: spacing.xs },
  content: { paddingBottom: spacing.xl },
  introduction: { paddingHorizontal: layout.screenPadding, paddingVertical: spacing.sm },
});
