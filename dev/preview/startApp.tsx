import {lightFormat} from 'date-fns/lightFormat';
import {createRoot} from 'react-dom/client';
import {registerApp} from '../../views/app/registerApp';
import {drawCameraSample} from '../samples/cameraSamples';
import {encodeJpeg} from '../samples/canvas';
import {saveSampleRecords} from '../samples/saveSampleRecords';
import {READY_EVENT} from './controls';
import {NavigationHost} from './navigation/NavigationHost';
import {saveCameraFile} from './services/cameraFile';
import {createPreviewServices} from './services/createPreviewServices';
import {loadSettings} from './settings';

export async function startApp(container: HTMLElement): Promise<void> {
  const settings = loadSettings();
  const services = createPreviewServices(settings);
  const {appState, clock, navigation} = services;

  const {pendingRecords, storageFault} = settings.get();
  if (pendingRecords.length > 0) {
    // A simulated fault applies to the app, not to saving the samples.
    settings.update({pendingRecords: [], storageFault: 'none'});
    await saveSampleRecords(services, pendingRecords);
    settings.update({storageFault});
  }

  const {store} = registerApp(services);
  createRoot(container).render(
    <NavigationHost
      navigation={navigation}
      statusBarTime={lightFormat(clock.now(), 'H:mm')}
    />,
  );

  // The capture phase, because react-native-web's text fields stop the event.
  document.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape' && !document.querySelector('dialog[open]')) {
        // The same press would also cancel a dialog that Back opens.
        event.preventDefault();
        navigation.pressBack();
      }
    },
    {capture: true},
  );

  window.morral = {
    services,
    store,
    settings,
    updateSettings(changes) {
      settings.update(changes);
      appState.setStatus('active');
    },
    async setCameraFile(bytes) {
      await saveCameraFile(bytes);
      settings.update({cameraSubject: 'file'});
    },
    async getSampleJpeg(subject) {
      const {bytes} = await encodeJpeg(await drawCameraSample(subject), 90);
      return bytes;
    },
  };
  window.parent.dispatchEvent(new Event(READY_EVENT));
}
