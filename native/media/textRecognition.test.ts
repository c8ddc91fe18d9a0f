import '../../test/native/mockDisk';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import {listAllFiles} from '../../test/native/blobUtil';
import {textRecognition} from './textRecognition';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  default: {recognize: jest.fn()},
}));

const recognize = jest.mocked(TextRecognition.recognize);
const IMAGE = {bytes: Uint8Array.of(255, 216), width: 1, height: 1};

it('returns the lines of every block with their frames', async () => {
  const frame = {left: 1, top: 2, width: 3, height: 4};
  recognize.mockResolvedValue({
    blocks: [
      {lines: [{text: 'Titular', frame, elements: []}]},
      {lines: [{text: 'Validez'}]},
    ],
  });

  expect(await textRecognition.recognizeLines(IMAGE)).toEqual([
    {text: 'Titular', frame},
    {text: 'Validez'},
  ]);
});

it('removes the unencrypted image when recognition fails', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  await textRecognition.recognizeLines(IMAGE).catch(() => undefined);

  expect(listAllFiles()).toEqual([]);
});
