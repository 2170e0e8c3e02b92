import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { useServices } from '@/services/services-context';

import { renderHandout, type Handout } from './handout';
import { createNoteHandout, type ExportedNote } from './note-handout';
import { createStudySetHandout, type ExportedStudySet } from './study-set-handout';

interface PdfExport {
  exportStudySet: (studySet: ExportedStudySet) => void;
  exportNote: (note: ExportedNote) => void;
  /** True from the start of an export until the share sheet closes. */
  isExporting: boolean;
}

/** Shares PDF handouts. Opens the Paywall without premium, and reports a failure in a toast. */
export function usePdfExport(): PdfExport {
  const { t } = useTranslation('export');
  const { pdfSharer } = useServices();
  const runWithPremium = usePremiumGate();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);
  // A second tap can arrive before `isExporting` disables the button.
  const isInFlightRef = useRef(false);

  async function shareHandout(createHandout: () => Handout): Promise<void> {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    setIsExporting(true);
    try {
      const handout = createHandout();
      const html = await renderHandout(handout, pdfSharer.readFont);
      await pdfSharer.sharePdf({ html, fileName: handout.fileName });
    } catch {
      showToast({ message: t('failed'), isError: true });
    } finally {
      isInFlightRef.current = false;
      setIsExporting(false);
    }
  }

  function exportHandout(createHandout: () => Handout): void {
    runWithPremium({ feature: 'export' }, () => void shareHandout(createHandout));
  }

  return {
    exportStudySet: (studySet) => exportHandout(() => createStudySetHandout(studySet)),
    exportNote: (note) => exportHandout(() => createNoteHandout(note)),
    isExporting,
  };
}
