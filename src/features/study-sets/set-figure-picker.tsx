import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/components/use-announcement';
import type { Figure } from '@/dataset/types';
import { FigurePicker } from '@/features/search/figure-picker';
import { MAX_SET_FIGURE_COUNT } from '@/features/sync/study-data-rules';
import { playSelectionHaptic } from '@/services/haptics';

interface SetFigurePickerProps {
  figureIds: string[];
  onChange: (figureIds: string[]) => void;
  onClose: () => void;
}

/** Appends figures in the order of selection, up to MAX_SET_FIGURE_COUNT. */
export function SetFigurePicker({
  figureIds,
  onChange,
  onClose,
}: SetFigurePickerProps): ReactElement {
  const { t } = useTranslation('studySets');
  const isFull = figureIds.length >= MAX_SET_FIGURE_COUNT;
  const fullMessage = t('editor.full', { maxCount: MAX_SET_FIGURE_COUNT });
  useAnnouncement(isFull ? fullMessage : undefined);

  const toggleFigure = ({ id }: Figure): void => {
    const isSelected = figureIds.includes(id);
    if (isFull && !isSelected) return;
    playSelectionHaptic();
    onChange(isSelected ? figureIds.filter((figureId) => figureId !== id) : [...figureIds, id]);
  };

  return (
    <FigurePicker
      title={t('editor.addFigures')}
      selectedIds={figureIds}
      onSelect={toggleFigure}
      onClose={onClose}
      footer={
        <>
          {isFull && <Notice message={fullMessage} />}
          <Button label={t('editor.doneChoosing', { count: figureIds.length })} onPress={onClose} />
        </>
      }
    />
  );
}
