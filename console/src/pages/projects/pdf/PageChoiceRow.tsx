import { Center, Checkbox, Group, Image, Loader, Stack, Text } from '@mantine/core';
import { ImageOff } from 'lucide-react';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';

import type { PageChoice } from './pageChoices';
import type { PlanPdf } from './PlanPdf';

/** pdf.js draws no line thinner than a pixel, so a dense drawing would be black at the preview's own size. */
const PAGE_PREVIEW_EDGE_PIXELS = 1200;

function PagePreview({ pdf, pageNumber }: { pdf: PlanPdf; pageNumber: number }) {
  // Undefined while the page is drawn, and null after a failure.
  const [url, setUrl] = useState<string | null>();
  useEffect(() => {
    const controller = new AbortController();
    const urlPromise = pdf.renderPage(pageNumber, PAGE_PREVIEW_EDGE_PIXELS, controller.signal).then(
      ({ blob }) => URL.createObjectURL(blob),
      () => null,
    );
    void urlPromise.then((objectUrl) => controller.signal.aborted || setUrl(objectUrl));
    return () => {
      controller.abort();
      void urlPromise.then((objectUrl) => objectUrl && URL.revokeObjectURL(objectUrl));
    };
  }, [pageNumber, pdf]);
  if (url) return <Image src={url} alt="" h="100%" fit="contain" />;
  return url === null ? <ImageOff color={colors.placeholder} /> : <Loader size="sm" />;
}

interface PageChoiceRowProps {
  pdf: PlanPdf;
  choice: PageChoice;
  /** The title of the sheet that already has this page. */
  addedTitle: string | undefined;
  onToggle(isChosen: boolean): void;
}

/** The children are the fields of a chosen page. */
export function PageChoiceRow({
  pdf,
  choice,
  addedTitle,
  onToggle,
  children,
}: PropsWithChildren<PageChoiceRowProps>) {
  const { t } = useTranslation();
  const { pageNumber } = choice;
  const isChosen = choice.isChosen && !addedTitle;
  const label = t('console.plans.page', { pageNumber });
  return (
    <Group role="group" aria-label={label} align="flex-start">
      <Center w={150} h={100} bg={colors.track} bd={`1px solid ${colors.border}`}>
        <PagePreview pdf={pdf} pageNumber={pageNumber} />
      </Center>
      <Stack flex="1 1 15rem" gap="xs">
        <Checkbox
          label={label}
          checked={isChosen}
          disabled={!!addedTitle}
          onChange={(event) => onToggle(event.currentTarget.checked)}
        />
        {addedTitle && (
          <Text size="sm" c="dimmed">
            {t('console.plans.alreadyAdded', { title: addedTitle })}
          </Text>
        )}
        {isChosen && children}
      </Stack>
    </Group>
  );
}
