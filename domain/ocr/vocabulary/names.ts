/**
 * Common given names that are rarely surnames. They reveal a name printed
 * surnames first with no comma.
 */
export const GIVEN_NAMES = [
  'abel adolfo adrian agusti agustin aitor alberto alejandro alfonso alfredo',
  'alicia alvar alvaro amparo ana andres ane angel anselmo antoni antonio anxo',
  'arturo aurelio aurora beatriz belen benigno bernardo berta borja brais',
  'carlos carmen catalina celia celso cesar clara cristian cristina daniel',
  'david dionisio dolores eduard eduardo eladio elena elisa eloy emiliano',
  'emilio enrique ernesto esperanza esther eugenio eusebio eva fatima faustino',
  'federico felipe felix fermin fernando fidel florencio francesc francisco',
  'gabriel gema gerardo german gloria gonzalo gregorio guillermo hector',
  'higinio hugo ignacio iker inaki ines inigo inmaculada irene isaac isabel',
  'isidro ismael ivan jacinto jaime jaume javier jeronimo jesus joan joaquin',
  'jon jordi jorge jose josefa josefina josep josu juan juana julian julio',
  'laura leandro leire leopoldo lidia lorena lucia luis luisa macarena manuel',
  'manuela marc marcelino marcelo margarita maria mariano mario marta matias',
  'maximo mercedes miguel mikel modesto moises monica montserrat natalia',
  'nicanor nieves noelia nuria olga oriol oscar pablo patricia pau paula pedro',
  'pelayo pere pilar rafael ramiro ramon raquel raul ricardo roberto rocio',
  'rosa rosario ruben rufino salvador samuel sandra sara saturnino sergio',
  'silvia sofia sonia susana teo teodoro teresa toni unai uxia valentin',
  'veronica victor victoria victoriano virginia xabier xavier xoan xose',
  'vicent yolanda',
];

/** Names one edit away from a label ("vigente"), which are not misreads of it. */
export const LABEL_LIKE_NAMES = ['vicente', 'terrero'];

/** Words that show that a value is an organization or a heading, not a person. */
export const NON_PERSON_WORDS = [
  'sociedad societat sociedade club asociacion junta ayuntamiento federacion',
  'gobierno comunidad consejeria direccion ministerio seguro seguros mutua civil',
  'compania sl sa caza caca cazadores licencia permiso tarjeta documento',
  'certificado datos fecha servicio delegacion departamento seccion oficina',
  'agencia sede electronica medio ambiente general generalitat responsabilidad',
];

/** These start a place name or a heading, but can be a surname elsewhere. */
export const NON_PERSON_FIRST_WORDS = [
  'coto finca reserva parque guardia ejemplar',
];

/** Phrases that mark a nearby name as the signatory's, not the holder's. */
export const SIGNATORY_TERMS = [
  'president, presidente, presidenta, secretario, secretaria, director, directora',
  'jefe, jefa, gerente, apoderado, apoderada, administrador, administradora',
  'interventor, interventora, delegado territorial, delegado provincial',
  'fdo, firmado, representante, representación, en calidad, como titular',
  'titular del coto',
];
