import type {ReactElement} from 'react';
import {useNavigation} from '../../helpers/navigation';
import {DocumentScanner} from './DocumentScanner';
import type {PhotoRequest} from './photoRequest';

interface Props extends PhotoRequest {
  firstPhotoIndex: number;
}

/** Scans photos for a form that is already open. */
export function PhotoScan({onPicked, ...scannerProps}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <DocumentScanner
      {...scannerProps}
      onFinish={async images => {
        await navigation.close();
        onPicked(images);
      }}
    />
  );
}
