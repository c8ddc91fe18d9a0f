import {AppError, type AppErrorCode} from '../domain/errors';
import {createMessages} from './createMessages';
import {intl} from './intl';

const messages = createMessages<AppErrorCode | 'unknown'>('errors', {
  storageFull:
    'No queda espacio en el móvil. Libera un poco y vuelve a intentarlo.',
  keystoreUnavailable:
    'El móvil no ha dejado usar la clave de tus datos. Desbloquéalo y vuelve a intentarlo.',
  deviceKeyMissing: 'La clave de tus datos ya no está en este móvil.',
  recordTooLarge:
    'Ocupa demasiado para guardarlo. Acorta los textos o quita algún elemento.',
  photoPending:
    'Aún falta por llegar alguna foto. Espera a tener cobertura, o sustitúyela por otra.',
  photoLost: 'Esta foto se ha perdido. Puedes sustituirla por otra.',
  fileNotFound: 'No se ha encontrado el archivo. Vuelve a elegirlo.',
  fileTooLarge: 'El archivo pesa más de 20 MB. Elige uno más pequeño.',
  invalidImage: 'Ese archivo no es una foto, o está dañado. Elige otro.',
  pdfEncrypted:
    'El PDF tiene contraseña. Guarda una copia sin ella, o haz una captura de pantalla.',
  pdfDamaged: 'El PDF está dañado. Descárgalo otra vez.',
  documentLimitReached: 'Ya tienes todos los documentos del plan gratuito.',
  billingUnavailable:
    'La tienda no está disponible ahora. Tu plan no ha cambiado.',
  unknown: 'Algo ha fallado. Vuelve a intentarlo.',
});

/** Returns the cause and the next step, in the user's words. */
export function describeError(error: unknown): string {
  return intl.formatMessage(
    messages[error instanceof AppError ? error.code : 'unknown'],
  );
}
