import type { PdfDocument, PdfSharer } from '@/services/pdf-sharer';
import type { PresentationDisplay } from '@/services/presentation-display';

export class FakePdfSharer implements PdfSharer {
  readonly sharedDocuments: PdfDocument[] = [];

  readFont = async (): Promise<string> => btoa('FONT');

  sharePdf = jest.fn(async (document: PdfDocument): Promise<void> => {
    this.sharedDocuments.push(document);
  });

  deleteSharedFile = jest.fn();
}

export class FakePresentationDisplay implements PresentationDisplay {
  isPresenting = false;

  startPresentation = (): (() => void) => {
    this.isPresenting = true;
    return () => {
      this.isPresenting = false;
    };
  };
}
