import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { pushToast } from '@/console/src/components/pushToast';
import { useServices } from '@/console/src/hooks/useServices';
import { useCompany } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatCalendarDate } from '@/lib/formatTime';

import { getPaperSize, type PrintableDocument } from './documentBlocks';

/** `mutate(document)` loads the PDF writer, saves the file, and reports a failure or an unavailable photo. */
export function useDocumentDownload() {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const company = useCompany();
  const today = useToday();
  return useMutation({
    async mutationFn(document: PrintableDocument) {
      const { downloadDocumentPdf } = await import('./downloadDocumentPdf');
      return downloadDocumentPdf(document, mediaStore, {
        t,
        companyName: company.name,
        dateText: formatCalendarDate(t, today),
        paperSize: getPaperSize(company.currency),
      });
    },
    onSuccess(count) {
      if (count > 0) pushToast({ tone: 'warning', text: t('console.pdf.photosUnavailable', { count }) });
    },
    onError: () => pushToast({ tone: 'danger', text: t('console.pdf.failed') }),
  });
}
