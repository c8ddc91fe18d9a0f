import {Linking} from 'react-native';
import {getModel, getVersion} from 'react-native-device-info';
import type {SystemService} from '../../services/device';
import {temporaryFiles} from '../files/fileSystem';

export const system: SystemService = {
  // Getters, so that launch does not evaluate the library.
  get deviceModel() {
    return getModel();
  },
  get appVersion() {
    return getVersion();
  },
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),

  // Android resolves before the target reads the file, so the file stays
  // until the next clearTemporaryFiles.
  async shareFile(path, mimeType) {
    const {default: Share} = await import('react-native-share');
    const {success} = await Share.open({
      url: temporaryFiles.getUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
