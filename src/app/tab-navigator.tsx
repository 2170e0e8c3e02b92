import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/icon';
import { LockBadge } from '@/components/lock-badge';
import { AccountScreen } from '@/features/account/account-screen';
import { BooksScreen } from '@/features/books/books-screen';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { StudyScreen } from '@/features/study/study-screen';
import { TimelineScreen } from '@/features/timeline/timeline-screen';
import { TreeScreen } from '@/features/tree/tree-screen';
import { colors, fonts } from '@/theme';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isPremiumLocked = !useHasPremium();

  const createOptions = (
    title: string,
    icon: IconName,
    isLocked = false,
  ): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: isLocked ? t('lockedLabel', { label: title }) : title,
    tabBarIcon: ({ focused }) => (
      <View>
        <Icon name={icon} size={24} color={focused ? 'accent' : 'textMuted'} />
        {isLocked && (
          <View style={styles.lockBadge}>
            <LockBadge />
          </View>
        )}
      </View>
    ),
  });

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        // Five enlarged labels do not fit. iOS displays an enlarged one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Tree"
        component={TreeScreen}
        options={createOptions(t('tabs.tree'), 'git-network-outline')}
      />
      <Tab.Screen
        name="Books"
        component={BooksScreen}
        options={createOptions(t('tabs.books'), 'book-outline')}
      />
      <Tab.Screen
        name="Timeline"
        component={TimelineScreen}
        options={createOptions(t('tabs.timeline'), 'hourglass-outline', isPremiumLocked)}
      />
      <Tab.Screen
        name="Study"
        component={StudyScreen}
        options={createOptions(t('tabs.study'), 'school-outline', isPremiumLocked)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createOptions(t('tabs.account'), 'person-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 2, borderTopWidth: 1, borderTopColor: colors.surface },
  label: { fontFamily: fonts.sansMedium, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
  lockBadge: { position: 'absolute', top: -4, right: -13, transform: [{ scale: 0.8 }] },
});
