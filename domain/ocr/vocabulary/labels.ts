// Each string is a comma-separated list of phrases. Within a kind, the order is
// Spanish, Catalan, Galician, Basque, English. Case, accents, punctuation and
// articles are ignored, and the longest phrase wins.

export const DATE_LABELS = {
  issue: [
    'expedición, expedida, expedido, expide, emisión, emitida, emitido',
    'exp, exped, expedic, emis',
    'concesión, concedida, concedido, otorgada, fecha de firma, firmado, firmada',
    'dada en, dado en, hecho en, tramitada, tramitado',
    'lugar y fecha, fecha de resolución, fecha del certificado',
    'expedició, emissió, emesa, emès, expedit, lliurat, lliurada, signat, asinado',
    'emate data, emate eguna, jaulkipen data, jaulkitze data, igorpen data',
    'date of issue, issue date, issued',
  ],
  start: [
    'efecto, efectos, inicio, comienzo, comienza, entrada en vigor, entra en vigor',
    'empieza, apertura, primer día',
    'efecte, inici, comezo, hasiera, hasiera data, noiztik, valid from',
  ],
  from: ['desde, a partir, a contar, entre, des, dende'],
  expiry: [
    'caducidad, caduca, caducará, vencimiento, vence, vencerá',
    'cad, caduc, vto, vcto, venc, vencim',
    'expira, expiración, fin, final, finaliza, finalizan, finalización, término',
    'termina, terminación, extinción, límite de validez, próxima renovación',
    'renovar antes, renovación antes, último día, se renueva',
    'cierre, acaba, concluye, límite de vigencia',
    'pierde su validez, pierde su vigencia, perderá su validez, perderá su vigencia',
    'caducitat, venciment, fi, finalitza, caducidade, vencemento, remate, remata',
    'iraungitze, iraungitze data, iraungipen data, amaiera, amaiera data',
    'bukaera data, muga eguna, noiz arte, expiry, expiry date, date of expiry',
    'valid until, card expiry',
  ],
  until: ['hasta, fins, fins al, fins a, ata, até'],
  validity: [
    'validez, válida, válido, val, vigencia, vigente, vigor, periodo, duración',
    'valedera, valedero, fecha de renovación, plazo de validez, plazo de vigencia',
    'cobertura, validesa, vàlid, vigent, període, durada, validade, vixencia, vixente',
    'balioa, balio epea, baliozkotasuna, indarraldia, iraupena, validity',
  ],
  huntDay: [
    'válido solo el día, válido el día, válido para el día, válido únicamente el día',
    'día de caza, días de caza, fecha de caza, fecha de la cacería, día de la cacería',
    'fechas de caza, fechas de la cacería, días de la cacería, fecha del permiso',
    'fecha de la acción, fecha de la jornada, fecha de disfrute, días hábiles',
    'días, para el día, cazar el día, batida el día, montería el día',
    'fecha de la montería, fecha de la batida, jornada, día autorizado',
    'días autorizados, fechas autorizadas, dia de caça, ehiza eguna',
  ],
  ignoredDate: [
    'nacimiento, nacido, nacida, nac, nacim, naixement, nascut, nascuda, nacemento',
    'fecha y lugar de nacimiento, lugar y fecha de nacimiento',
    'data i lloc de naixement, data e lugar de nacemento',
    'jaiotze data, jaiotza data, jaioteguna, birth, date of birth',
    'pago, pagado, pagada, pagar, abono, abonada, abonado, ingreso, ingresar, cargo',
    'cobro, devengo, liquidación, autoliquidación, fecha valor, operación',
    'pagament, pagat, ingrés, pagamento, ordainketa, ordainketa data',
    'vencimiento del pago, vencimiento del recibo, caducidad del pago',
    'próximo recibo, segundo recibo, fecha del recibo, carta de pago válida hasta',
    'impreso, impresa, impresión, generado, generada, descarga, descargado, consulta',
    'imprès, impressió, inprimatze data, copia, verificable, csv válido hasta',
    'ley, decreto, orden, resolución, reglamento, convenio, publicado, publicada',
    'llei, decret, ordre, lei, orde, legea, boe, boja, docm, bocyl, dogc, dog, doe',
    'examen, prueba, pruebas, celebrado, celebrada, celebradas, convocatoria',
    'subasta, adjudicación, caducó, caducada, vencida, prórroga, oponerse, anterior',
    'renovable, renovarla, renovarlo, renovarse, recurso, modificada, edición',
    'prova, proves, proba, probas, azterketa data, sorteo, solicitud, aprobado',
    'revista, revisión, visado, reconocimiento, inscrita, inscripción, alta',
    'antigüedad, residente, socio desde, federado desde, cliente desde',
    'asegurado desde, miembro desde, soci des de, federat des de',
    'primera expedición, veda, periodo hábil, época hábil, temporada hábil',
    'vacuna, vacunación, revacunación, dni válido hasta, caducidad del dni',
    'último día de pago, último día de ingreso, caducidad de la copia, caducitat còpia',
    'plan de ordenación, plan técnico, plan cinegético',
    'cancelación, validez del dni, devolver, devolución, plazo',
  ],
  date: ['fecha, fechas, f, fec, data, date'],
};

export const NAME_LABELS = {
  hunter: [
    'asegurado, asegurada, asegurado a, persona asegurada, tomador y asegurado',
    'cazador, cazadora, cazador a, cazador autorizado, autorizado, autorizada',
    'persona autorizada, socio, socia, socio a, invitado, invitada, deportista',
    'federado, federada, federado a, adjudicatario',
    'jefe de cuadrilla, tirador, permisionario',
    'assegurat, assegurada, caçador, soci, esportista, federat',
    'ehiztaria, aseguratua, bazkidea, insured',
  ],
  holder: [
    'titular, persona titular, propietario, propietaria, interesado, interesada',
    'solicitante, sujeto pasivo, contribuyente, declarante, aspirante, alumno',
    'identificación del titular, propiedad, cliente, paciente, obligado al pago',
    'propietari, persoa titular, titularra, holder',
  ],
  fullName: [
    'nombre y apellidos, nombre completo, nom i cognoms, nom i llinatges',
    'nome e apelidos',
    'izen abizenak, izena eta abizenak, izen deiturak',
  ],
  invertedName: [
    'apellidos y nombre, apellidos y nombre o razón social, cognoms i nom',
    'apelidos e nome, abizenak eta izena, abizen izenak',
    'apellidos nombres, surnames forenames',
  ],
  givenName: ['nombre, nom, nome, izena, name, given names'],
  surname: [
    'apellidos, apellido, primer apellido, 1er apellido, 1 apellido, apellido 1',
    'cognoms, llinatges, primer cognom, apelidos, primeiro apelido, abizenak, deiturak',
    'surname, surnames',
  ],
  secondSurname: [
    'segundo apellido, 2 apellido, apellido 2, segon cognom, segundo apelido',
  ],
  grantee: [
    'a favor, a nombre, autoriza a, concede a, otorga a, expedida a, expedido a',
    'certifica que, certifico que, certificamos que, constar que, acredita que',
    'concedida a, pertenece a, expedida a favor, expedido a favor, garantiza a',
    'otorgado a, otorgada a, concedido a, emitido a, emitida a, atorga a',
    'acredita a, conceder a, autorizo a, autorízase a, autoritza a, concedeix a',
  ],
  policyholder: [
    'tomador, tomadora, tomador del seguro, contratante, beneficiario',
    'prenedor',
  ],
};

export const NUMBER_LABELS = {
  licenceNumber: [
    'licencia, licencia de caza, lic, identificador de licencia, código de licencia',
    'licencia interautonómica, licencia interautonómica de caza',
    'llicència, llicència de caça, licenza, licenza de caza, lizentzia',
    'ehiza lizentzia',
  ],
  weaponLicenceNumber: ['licencia de armas, permiso de armas'],
  policyNumber: [
    'póliza, póliza de caza, póliza de seguro, póliza colectiva, contrato',
    'pòlissa, policy',
  ],
  federationNumber: [
    'licencia federativa, tarjeta federativa, licencia deportiva',
    'llicència federativa, targeta federativa, licenza federativa',
  ],
  cardNumber: ['tarjeta, carné, carnet, targeta, tarxeta, txartela, txartel'],
  memberNumber: ['número de afiliado, bazkide número'],
  permitNumber: [
    'permiso, permiso de caza, autorización, autorización de caza, pase',
    'permís, permís de caça, autorització, baimena, baimen',
  ],
  guideNumber: ['guía, guía de pertenencia'],
  certificateNumber: [
    'certificado, diploma, acreditación, registro',
    'certificat, registre, rexistro, ziurtagiria',
  ],
  referenceNumber: [
    'expediente, referencia, ref, justificante, expedient, espedientea',
  ],
  otherNumber: [
    'dni, nif, nie, cif, nir, nan, ifz, documento de identidad, pasaporte',
    'soporte, soport, idesp, can, equipo, serie, fabricación, número del arma',
    'recibo, rebut, teléfono, tel, telf, fax, cuenta, iban, nrc, csv, modelo',
    'código seguro de verificación, matrícula, coto, acotado, vedat, tecor',
    'precinto, puesto, microchip, chip, registro mercantil, colegiado, cp',
  ],
  number: ['número, serie y número, identificador, código, codi, number'],
};

export const TEXT_LABELS = {
  insurer: [
    'aseguradora, entidad aseguradora, compañía aseguradora, asegurador, compañía',
    'acreedor, asseguradora, companyia',
  ],
  authority: [
    'expedida por, expedido por, emitida por, emitido por, órgano emisor, emisor',
    'organismo, organismo emisor, entidad emisora, autoridad, órgano expedidor',
    'autoridad expedidora, authority',
  ],
  groundHolder: [
    'titular del coto, titular cinegético, titular del aprovechamiento',
    'entidad titular, titular del acotado, titular do tecor, arrendatario',
  ],
  address: [
    'domicilio, dirección postal, localidad, población',
    'lugar de nacimiento, domicili, adreça, enderezo, helbidea',
  ],
  otherText: [
    'clase, tipo, categoría, modalidad, importe, prima, total, sexo, nacionalidad',
    'provincia, municipio, término municipal, club, temporada, especie, especies',
    'cupo, marca, calibre, arma, firma, concepto, observaciones, ámbito, resultado',
    'calificación, mediador, agente, presidente, secretario, fdo, hijo a, raza',
    'nombre del coto, nombre del animal, nombre del padre, forma de pago',
    'classe, tipus, modalitat, import, modalidade, sex, nationality',
    'sociedad, suplemento, ramo, zona, lugar, estado, cuota, delegación',
    'lugar de expedición, lugar de emisión, estamento, terreno',
  ],
};

/** Words that may stand between a date label and its date. Space-separated. */
export const DATE_FILLER_WORDS = [
  'dia dias fecha sera proximo inclusive presente esta este anual ano anos',
  'licencia llicencia licenza poliza seguro permiso tarjeta contrato documento',
  'certificado autorizacion garantias caza curso tiene tendra con que nueva nuevo',
  'lunes martes miercoles jueves viernes sabado domingo dissabte diumenge',
];
