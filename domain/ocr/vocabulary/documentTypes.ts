import type {DocumentType} from '../../documents/document';
import type {Vocabulary} from '../page/phrases';

/** Phrases with which a document names itself. */
export const TYPE_TITLES: Vocabulary<DocumentType> = {
  licence: [
    'licencia de caza, licencia interautonómica, licencia autonómica de caza',
    'licencia única, licencia para cazar, licencia para el ejercicio de la caza',
    'licencia para la práctica, licencia cinegética, licencia anual de caza',
    'licencia temporal de caza, licencia regional de caza, llicència de caça, llicència interautonòmica',
    'licenza interautonómica, llicència per caçar, llicència per a caçar',
    'licenza de caza, ehiza lizentzia, ehizarako lizentzia, ehizako lizentzia',
  ],
  insurance: [
    'seguro obligatorio, seguro de caza, seguro del cazador, seguro de cazadores',
    'seguro de responsabilidad, seguro rc, certificado de seguro, seguro temporal',
    'póliza de caza, póliza del cazador, seguro obrigatorio',
    'póliza de seguro, justificante de seguro, tarjeta de seguro, recibo de seguro',
    'responsabilidad civil del cazador, rc cazador, condiciones particulares',
    'recibo de prima, certificado de cobertura, assegurança, aseguru, asegurua',
  ],
  federation: [
    'licencia federativa, tarjeta federativa, tarjeta de federado, carné de federado',
    'carnet de federado, carné federativo, carnet federativo, licencia deportiva',
    'llicència federativa, targeta federativa, licenza federativa',
    'tarxeta federativa, federazio lizentzia, federazio txartela',
  ],
  groundPermit: [
    'permiso de caza, permiso del coto, permiso de coto, permiso para cazar',
    'permiso diario, permiso de temporada, permiso de rececho, permiso cinegético',
    'autorización de caza, autorización para cazar, autorización del titular',
    'autorización del coto, autorización de espera, autorización de aguardo',
    'autorización de rececho, autorización de batida, autorización de montería',
    'tarjeta del coto, tarjeta de socio, tarjeta de caza, tarjeta de invitado',
    'carné de socio, carnet de socio, pase de caza, pase de invitado, pase diario',
    'pase de montería, permiso de batida, permiso de montería, permiso de espera',
    'pase de temporada, permís de caça, autorització de caça, targeta de soci',
    'carnet de soci, tarxeta de socio, ehiza baimena, bazkide txartela',
  ],
  weaponGuide: [
    'guía de pertenencia, guía de arma, número de guía, guia de pertinença',
  ],
  weaponLicence: [
    'licencia de armas, licencia de arma, permiso de armas, llicència de armes',
    'licencia para armas',
    'autorización temporal de uso de armas, autorización especial de armas',
  ],
  hunterExam: [
    'examen del cazador, examen de caza, certificado de aptitud, prueba de aptitud',
    'pruebas de aptitud, certificado de superación, curso del cazador',
    'acreditación de aptitud, examen del caçador, certificat de aptitud',
    'proves de aptitud, prova de aptitud, probas de aptitude, exame do cazador',
    'ehiztariaren azterketa, ehiztari azterketa, gaitasun ziurtagiria',
  ],
  idCard: [
    'documento nacional de identidad, national identity card, tarjeta de identidad',
    'permiso de residencia, tarjeta de residencia, residence permit',
    'registro de ciudadano, document nacional de identitat',
  ],
  other: [
    'factura, ticket, presupuesto, cartilla sanitaria, cartilla de vacunación',
    'licencia de pesca, permiso de pesca, llicència de pesca, licenza de pesca',
    'permiso de conducción, permiso de conducir, permiso de circulación',
    'tarjeta sanitaria, certificado médico, informe de aptitud psicofísica',
    'certificado de aptitud psicofísica',
    'tarjeta europea de armas, animales de compañía, cesión de arma',
    'cesión temporal, préstamo de arma, asamblea, boletín de denuncia',
  ],
};

/** Issuers, and the type that each issues when a card has no known title. */
export const TYPE_LETTERHEADS: Vocabulary<DocumentType> = {
  federation: ['federación, federació, federazioa'],
  weaponLicence: ['guardia civil'],
  insurance: ['seguros, aseguradora, mutua, assegurances'],
  groundPermit: [
    'sociedad de cazadores, club de cazadores, societat de caçadors, coto',
  ],
};

/** Words that are typical of a type, and decide when its title is unreadable. */
export const TYPE_HINTS: Vocabulary<DocumentType> = {
  licence: [
    'licencia, llicència, licenza, lizentzia, consejería, conselleria, departament',
    'tasa, con armas de fuego, autoliquidación, cabildo, diputación foral',
  ],
  insurance: [
    'seguro, seguros, póliza, pòlissa, asegurado, asegurada, assegurat, tomador',
    'aseguradora, prima, mutua, mutualidad, garantías, siniestro, cobertura',
  ],
  federation: [
    'federación, federació, federazioa, federado, federada, federat, federativa',
    'deportista, esportista',
  ],
  groundPermit: [
    'coto, acotado, vedat, tecor, cupo, socio, soci, autoriza, autorización, permiso',
    'sociedad de cazadores, reserva, precinto, puesto, invitado, montería, pase',
  ],
  weaponGuide: ['guía, pertenencia, calibre, marca, fabricación, revista'],
  weaponLicence: [
    'guardia civil, armas largas, escopetas, visado, intervención de armas',
  ],
  hunterExam: ['examen, apto, apta, superado, superó, aptitud, convocatoria'],
  idCard: [
    'nacionalidad, sexo, soport, soporte, idesp, equipo, hijo a, lugar de nacimiento',
    'reino de españa, extranjero',
  ],
};

/** First words of a short line that mentions a title without being one. */
export const NON_HEADING_WORDS = [
  'servicio seccion negociado unidad oficina incluye debe requiere',
  'presente lleve adjunte aporte imprescindible necesaria necesario',
];

/** Labels of the fields whose value says what the document is. */
export const SUBJECT_LABELS = [
  'concepto, tipo, documento, asunto, descripción, producto, ramo, trámite, tasa',
];

export const INTERREGIONAL_TERMS = {
  interregional: ['interautonómica, interautonómico, licencia única de caza'],
};

export const PERMANENCE_TERMS = {
  permanent: [
    'permanente, indefinida, indefinido, vitalicia, sin caducidad, no caduca',
    'sin fecha de caducidad, permanent, indefinit, sense caducitat, sen caducidade',
    'mugagabea, iraunkorra, 01 01 9999',
  ],
  unrelated: [
    'invalidez permanente, incapacidad permanente, comisión permanente',
    'residencia permanente, atención permanente, asistencia permanente',
    'servicio permanente, vedado permanente, será permanente, será indefinida',
  ],
};
