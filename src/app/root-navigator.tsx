import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CreditsScreen } from '@/features/account/credits-screen';
import { SignInScreen } from '@/features/account/sign-in-screen';
import { TranslationChoiceScreen } from '@/features/account/translation-choice-screen';
import { BookFiguresScreen } from '@/features/books/book-figures-screen';
import { FigureDetailScreen } from '@/features/figure/figure-detail-screen';
import { GenealogyComparisonScreen } from '@/features/genealogy/genealogy-comparison-screen';
import { KinshipScreen } from '@/features/kinship/kinship-screen';
import { NoteEditorScreen } from '@/features/notes/note-editor-screen';
import { PaywallScreen } from '@/features/purchase/paywall-screen';
import { SearchScreen } from '@/features/search/search-screen';
import { StudySetEditorScreen } from '@/features/study-sets/study-set-editor-screen';
import { StudySetScreen } from '@/features/study-sets/study-set-screen';
import { TeachingScreen } from '@/features/teaching/teaching-screen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade', animationDuration: 150 }}
      />
      <Stack.Screen name="BookFigures" component={BookFiguresScreen} />
      <Stack.Screen name="FigureDetail" component={FigureDetailScreen} />
      <Stack.Screen name="Kinship" component={KinshipScreen} />
      <Stack.Screen name="GenealogyComparison" component={GenealogyComparisonScreen} />
      <Stack.Screen name="TranslationChoice" component={TranslationChoiceScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="StudySet" component={StudySetScreen} />
      <Stack.Screen
        name="Teaching"
        component={TeachingScreen}
        options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
      />
      {/* These slide up as cards: iOS cannot present a native modal while a sheet is closing. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: 280,
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="StudySetEditor" component={StudySetEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
