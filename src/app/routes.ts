import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PaywallParams } from '@/features/purchase/paywall-params';
import type { TreeParams } from '@/features/tree/tree-params';

export type TabParamList = {
  Tree: TreeParams | undefined;
  Books: undefined;
  Timeline: undefined;
  Study: { section: 'notes' | 'studySets' } | undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  BookFigures: { bookId: string };
  FigureDetail: { figureId: string };
  Kinship: { fromFigureId: string; toFigureId: string };
  GenealogyComparison: undefined;
  Paywall: PaywallParams;
  SignIn: undefined;
  TranslationChoice: undefined;
  Credits: undefined;
  NoteEditor: { noteId?: string; figureId?: string };
  StudySet: { setId: string } | { lessonId: string };
  StudySetEditor: { setId?: string; figureIds?: string[] };
  Teaching: { title: string; figureIds: string[] };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
