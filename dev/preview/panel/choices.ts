import {SAMPLE_POSITIONS} from '../../samples/ground';
import type {PreviewSettings} from '../settings';

interface Choice {
  label: string;
  /** The settings that each option applies, by its label. */
  options: Record<string, Partial<PreviewSettings>>;
}

function getPermissionOptions(key: keyof PreviewSettings): Choice['options'] {
  return {
    'Sin preguntar': {[key]: 'undecided'},
    Concedido: {[key]: 'granted'},
    Denegado: {[key]: 'denied'},
  };
}

export const CHOICES: Choice[] = [
  {
    label: 'Red',
    options: {
      'Con cobertura': {isAirplaneMode: false},
      'Modo avión': {isAirplaneMode: true},
    },
  },
  {
    label: 'Permiso de cámara',
    options: getPermissionOptions('cameraPermission'),
  },
  {
    label: 'Permiso de avisos',
    options: getPermissionOptions('notificationPermission'),
  },
  {
    label: 'Permiso de GPS',
    options: getPermissionOptions('locationPermission'),
  },
  {
    label: 'Posición',
    options: {
      'Dentro del coto': {
        isLocationEnabled: true,
        position: SAMPLE_POSITIONS.inside,
      },
      'Fuera del coto': {
        isLocationEnabled: true,
        position: SAMPLE_POSITIONS.outside,
      },
      'Sin señal': {isLocationEnabled: true, position: null},
      'GPS apagado': {isLocationEnabled: false},
    },
  },
  {
    label: 'Cuenta de prueba',
    options: {
      'Cazador 1': {appleOutcome: 'success', appleSubject: 'test-hunter'},
      'Cazador 2': {appleOutcome: 'success', appleSubject: 'test-hunter-2'},
      'Se cancela': {appleOutcome: 'cancel'},
      Falla: {appleOutcome: 'failure'},
    },
  },
  {
    label: 'Biometría',
    options: {
      Reconoce: {
        biometricsAvailability: 'available',
        biometricsOutcome: 'success',
      },
      'No reconoce': {
        biometricsAvailability: 'available',
        biometricsOutcome: 'failure',
      },
      'Móvil sin código': {biometricsAvailability: 'noPasscode'},
      'No disponible': {biometricsAvailability: 'unsupported'},
    },
  },
  {
    label: 'Compra',
    options: {
      'Se completa': {billing: {outcome: 'success'}},
      'Se cancela': {billing: {outcome: 'cancel'}},
      Falla: {billing: {outcome: 'failure'}},
      'Tienda no disponible': {billing: {outcome: 'unavailable'}},
    },
  },
  {
    label: 'Almacenamiento',
    options: {
      Normal: {storageFault: 'none'},
      Lleno: {storageFault: 'diskFull'},
      'Llavero no disponible': {storageFault: 'keystoreUnavailable'},
    },
  },
  {
    label: 'La cámara ve',
    options: {
      Licencia: {cameraSubject: 'licence'},
      'Licencia caducada': {cameraSubject: 'expiredLicence'},
      Seguro: {cameraSubject: 'insurance'},
      'Guía de pertenencia': {cameraSubject: 'weaponGuide'},
      DNI: {cameraSubject: 'idCard'},
      Reverso: {cameraSubject: 'back'},
      Paisaje: {cameraSubject: 'landscape'},
      'La imagen elegida': {cameraSubject: 'file'},
      'Nada (averiada)': {cameraSubject: 'unavailable'},
    },
  },
];

/** True when `actual` has every value of `expected`, at any depth. */
export function containsValues(actual: unknown, expected: unknown): boolean {
  if (actual === null || expected === null || typeof expected !== 'object') {
    return actual === expected;
  }
  return Object.entries(expected).every(([key, value]) =>
    containsValues((actual as Record<string, unknown>)[key], value),
  );
}
