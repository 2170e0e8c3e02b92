import { useFocusEffect, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { TreeParams } from '../tree-params';

import { createHighlight, type Highlight } from './highlight';

/** Holds the current highlight. New `params` replace it, and Android's back button clears it. */
export function useHighlight(
  params: TreeParams | undefined,
): [Highlight | null, (highlight: Highlight | null) => void] {
  const navigation = useNavigation<NavigationProp<{ Tree: TreeParams }, 'Tree'>>();
  const [highlight, setHighlight] = useState<Highlight | null>(null);

  const [appliedParams, setAppliedParams] = useState<TreeParams>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    setHighlight(createHighlight(params) ?? highlight);
  }

  useEffect(() => {
    if (createHighlight(params)) navigation.replaceParams({});
  }, [navigation, params]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || highlight === null) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setHighlight(null);
        return true;
      });
      return () => subscription.remove();
    }, [highlight]),
  );

  return [highlight, setHighlight];
}
