import {useIntl} from 'react-intl';
import {menuSheet} from '../../components/screens';
import type {MenuItem} from '../../components/sheets/MenuSheet';
import {MAX_DOCUMENT_PHOTOS} from '../../domain/documents/formValues';
import type {JpegImage} from '../../domain/photos/photo';
import {useNavigation} from '../../helpers/navigation';
import {messages as scanMessages} from '../scan/messages';
import {useFileImport} from '../scan/useFileImport';
import {useLibraryImport} from '../scan/useLibraryImport';
import {messages} from './messages';
import {documentEditScreen, documentScanScreen} from './screens';

interface DocumentSources {
  startScan(): void;
  /** Offers a file or the photo library. */
  chooseImportSource(): void;
  /** Offers those two, the camera and manual entry. */
  chooseSource(): void;
}

/** The ways into the form of a new document, or of the renewal of `renewedDocumentId`. */
export function useDocumentSources(
  renewedDocumentId?: string,
): DocumentSources {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const importFile = useFileImport();
  const importFromLibrary = useLibraryImport();

  function openForm(images: JpegImage[]): void {
    navigation.open(documentEditScreen, {renewedDocumentId, images});
  }

  function startScan(): void {
    navigation.open(documentScanScreen, {renewedDocumentId});
  }

  function openMenu(items: MenuItem[]): void {
    const title = renewedDocumentId ? messages.renewTitle : messages.add;
    navigation.open(menuSheet, {title: formatMessage(title), items});
  }

  const request = {maxCount: MAX_DOCUMENT_PHOTOS, onPicked: openForm};
  const scanItem: MenuItem = {
    icon: 'scan',
    label: formatMessage(
      renewedDocumentId ? messages.scanRenewal : messages.scan,
    ),
    detail: formatMessage(messages.scanDetail),
    onPress: startScan,
  };
  const importItems: MenuItem[] = [
    {
      icon: 'file-pdf',
      label: formatMessage(scanMessages.useFile),
      detail: formatMessage(messages.fileDetail),
      onPress: () => importFile(request),
    },
    {
      icon: 'picture',
      label: formatMessage(scanMessages.useLibrary),
      onPress: () => importFromLibrary(request),
    },
  ];
  const manualItem: MenuItem = {
    icon: 'edit',
    label: formatMessage(scanMessages.enterManually),
    onPress: () => openForm([]),
  };
  return {
    startScan,
    chooseImportSource: () => openMenu(importItems),
    chooseSource: () => openMenu([scanItem, ...importItems, manualItem]),
  };
}
