import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import type { ScreenProps } from '@/components/screen-props';
import { useToast } from '@/components/toast';
import { getKnownFigures } from '@/dataset/dataset';
import { useHasPremium } from '@/features/purchase/entitlement-context';
import { usePrefetchPassages } from '@/features/verse/use-passage';

import { Presentation } from './presentation';
import { useSteps } from './use-steps';

export function TeachingScreen({ route }: ScreenProps<'Teaching'>): ReactElement | null {
  const { title, figureIds } = route.params;
  const { t } = useTranslation('teaching');
  const { goBack } = useNavigation();
  const showToast = useToast();
  const hasPremium = useHasPremium();
  const figures = useMemo(() => getKnownFigures(figureIds), [figureIds]);
  const steps = useSteps(figures.length);
  const figure = figures[steps.index];

  // Loads every verse into memory, so that no step displays a loading state.
  const prefetchPassages = usePrefetchPassages();
  useEffect(() => {
    void prefetchPassages(figures.map(({ keyVerse }) => keyVerse));
  }, [prefetchPassages, figures]);

  useEffect(() => {
    if (hasPremium) return;
    showToast({ message: t('premiumEnded'), isError: true });
    goBack();
  }, [hasPremium, showToast, t, goBack]);

  if (!hasPremium) return null;
  if (figure === undefined) {
    return (
      <Screen>
        <EmptyState
          icon="easel-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('close'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return <Presentation title={title} figure={figure} steps={steps} onClose={goBack} />;
}
