import type {TextRecognitionService} from '../../services/media';
import {temporaryFiles} from '../files/fileSystem';
import {createUniqueFileName} from '../files/paths';

export const textRecognition: TextRecognitionService = {
  async recognizeLines(image) {
    const {default: TextRecognition} = await import(
      '@react-native-ml-kit/text-recognition'
    );
    // ML Kit's wrapper reads only from a URL.
    const path = createUniqueFileName('jpg');
    await temporaryFiles.write(path, image.bytes);
    try {
      const {blocks} = await TextRecognition.recognize(
        temporaryFiles.getUrl(path),
      );
      return blocks
        .flatMap(block => block.lines)
        .map(({text, frame}) => ({text, frame}));
    } finally {
      await temporaryFiles.remove(path);
    }
  },
};
