import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';
import {LoadingState} from '../../components/LoadingState';
import {Sheet} from '../../components/sheets/Sheet';
import {useServices} from '../../services/context';
import type {PdfFile, PickedFile} from '../../services/media';
import {useAppDispatch} from '../../store/hooks';
import {removePickedFiles, renderPdfPages} from '../../store/scan';
import {BatchProgress} from './BatchProgress';
import {messages} from './messages';
import {PdfPageChoice} from './PdfPageChoice';
import type {PhotoRequest} from './photoRequest';
import {useImportCompletion} from './useImportCompletion';

/** Keeps `file` open while the component is mounted, and then removes it. */
function useOpenPdf(
  file: PickedFile,
  onError: (error: unknown) => void,
): PdfFile | null {
  const {pdf} = useServices();
  const dispatch = useAppDispatch();
  const [pdfFile, setPdfFile] = useState<PdfFile | null>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const opening = pdf.open(file.path);
    opening.then(setPdfFile, error => isMounted && handleError(error));
    return () => {
      isMounted = false;
      const removeFile = (): Promise<void> =>
        dispatch(removePickedFiles([file]));
      opening.then(opened => opened.close()).then(removeFile, removeFile);
    };
  }, [dispatch, file, pdf]);

  return pdfFile;
}

interface Props extends PhotoRequest {
  file: PickedFile;
}

/** Turns the chosen pages of a PDF into photos. */
export function PdfImportSheet({
  file,
  maxCount,
  onPicked,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const completeImport = useImportCompletion({
    onPicked,
    partialFailureTitle: messages.pagesSkipped,
  });
  const pdfFile = useOpenPdf(file, error =>
    completeImport({outputs: [], errors: [error]}),
  );
  const [chosenIndexes, setChosenIndexes] = useState<number[] | null>(null);

  if (!pdfFile) {
    return (
      <Sheet title={formatMessage(messages.openingPdf)}>
        <LoadingState />
      </Sheet>
    );
  }
  const pageIndexes = pdfFile.pageCount === 1 ? [0] : chosenIndexes;
  if (!pageIndexes) {
    return (
      <Sheet title={formatMessage(messages.choosePages, {maxCount})}>
        <PdfPageChoice
          pdfFile={pdfFile}
          maxCount={maxCount}
          onConfirm={setChosenIndexes}
        />
      </Sheet>
    );
  }
  const title = formatMessage(messages.preparingPages, {
    count: pageIndexes.length,
  });
  return (
    <Sheet title={title}>
      <BatchProgress
        label={title}
        totalCount={pageIndexes.length}
        runBatch={options => renderPdfPages(pdfFile, pageIndexes, options)}
        onComplete={completeImport}
      />
    </Sheet>
  );
}
