import {
  type ComponentType,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import type {CameraViewProps} from '../../../services/media';
import {encodeJpeg} from '../../samples/canvas';
import {
  type CameraSubject,
  drawCameraSample,
} from '../../samples/cameraSamples';
import type {Observable} from '../observable';
import {loadCameraFile} from '../services/cameraFile';
import {decodeImage} from '../services/images';
import type {PreviewSettings} from '../settings';

/** A 3:4 sensor, so the view shows a cover crop as it does on a phone. */
const FRAME = {width: 2100, height: 2800};

/** The position of the scan screen's guide, as fractions of the view. */
const SUBJECT = {maxWidth: 0.84, maxHeight: 0.56, centerY: 0.43};

type Picture = ImageBitmap | OffscreenCanvas;

function drawFrame(canvas: HTMLCanvasElement, picture: Picture): void {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const {clientWidth, clientHeight} = canvas;
  const viewScale = Math.min(
    FRAME.width / clientWidth,
    FRAME.height / clientHeight,
  );
  context.reset();
  context.translate(
    FRAME.width / 2,
    FRAME.height / 2 + (SUBJECT.centerY - 0.5) * clientHeight * viewScale,
  );

  const table = context.createRadialGradient(0, 0, 300, 0, 0, 1700);
  table.addColorStop(0, '#4A3928');
  table.addColorStop(1, '#17110C');
  context.fillStyle = table;
  context.fillRect(
    -FRAME.width,
    -FRAME.height,
    2 * FRAME.width,
    2 * FRAME.height,
  );

  const pictureScale =
    viewScale *
    Math.min(
      (SUBJECT.maxWidth * clientWidth) / picture.width,
      (SUBJECT.maxHeight * clientHeight) / picture.height,
    );
  const width = picture.width * pictureScale;
  const height = picture.height * pictureScale;
  context.roundRect(-width / 2, -height / 2, width, height, width * 0.03);
  context.clip();
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, -width / 2, -height / 2, width, height);
}

export function createCameraView(
  settings: Observable<PreviewSettings>,
): ComponentType<CameraViewProps> {
  async function loadPicture(
    subject: CameraSubject | 'file',
  ): Promise<Picture> {
    return subject === 'file'
      ? decodeImage(await loadCameraFile())
      : drawCameraSample(subject);
  }

  return function CameraView({ref, isTorchOn, onError}) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const drawing = useRef(Promise.resolve());
    const currentSettings = useSyncExternalStore(
      settings.subscribe,
      settings.get,
    );
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      const {cameraSubject} = currentSettings;
      if (cameraSubject === 'unavailable') {
        reportError();
        return;
      }
      drawing.current = loadPicture(cameraSubject).then(
        picture => {
          if (canvasRef.current) {
            drawFrame(canvasRef.current, picture);
          }
        },
        () => reportError(),
      );
    }, [currentSettings]);

    useImperativeHandle(ref, () => ({
      async capture() {
        const canvas = canvasRef.current as HTMLCanvasElement;
        await drawing.current;
        return encodeJpeg(canvas, 92);
      },
    }));

    return (
      <canvas
        ref={canvasRef}
        className={`camera ${isTorchOn ? 'torch' : ''}`}
        width={FRAME.width}
        height={FRAME.height}
      />
    );
  };
}
