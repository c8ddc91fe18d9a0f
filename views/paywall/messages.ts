import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('paywall', {
  title: 'Que quepa todo en tu morral',
  activeTitle: 'En tu morral cabe todo',
  limitReached: 'Ya tienes los {limit} documentos del plan gratuito.',
  freeLimit: 'El plan gratuito guarda hasta {limit} documentos.',
  unlimited: 'Documentos sin límite',
  allDocuments: 'Todas tus licencias, guías y permisos',
  keepsDocuments: 'Si lo dejas, sigues viendo los que tengas',
  plans: 'Planes',
  productName: '{period, select, year {Anual} other {Mensual}}',
  productPrice: '{price}/{period, select, year {año} other {mes}}',
  pricePerMonth: '{price} al mes',
  cancelAnyTime: 'Cancela cuando quieras',
  startTrial: 'Probar {days, plural, one {# día} other {# días}} gratis',
  subscribe: 'Suscribirme',
  terms:
    '{hasTrial, select, true {Después, } other {}}{price} al {period, select, year {año} other {mes}}. Se renueva hasta que lo canceles.',
  restore: 'Restaurar',
  loadingProducts: 'Consultando los precios…',
  productsFailedTitle: 'La tienda no está disponible',
  productsFailedMessage:
    'Comprueba tu conexión y vuelve a intentarlo. Tus documentos siguen aquí.',
  cancelled: 'Has cancelado la compra. No se ha cobrado nada.',
  purchaseFailed:
    'No se ha podido completar la compra. Tu plan no ha cambiado.',
  restoreFailed: 'No se han podido buscar tus compras. Tu plan no ha cambiado.',
  nothingToRestore:
    'Esta cuenta de la tienda no tiene ningún plan activo que restaurar.',
  activeUntil:
    '{plan, select, trial {Gratis hasta el} other {Activo hasta el}} {date}',
  manageInStore:
    'Puedes cambiarlo o cancelarlo en las suscripciones de la tienda de tu móvil.',
  continue: 'Continuar',
});
