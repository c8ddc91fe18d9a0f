/**
 * Common given names that are rarely surnames. They reveal a name printed
 * surnames first with no comma.
 */
export const GIVEN_NAMES = [
  'adrian agustin alberto alejandro alfonso alfredo alvaro andres angel antonio',
  'carlos cesar daniel david eduardo emilio enrique eugenio felipe felix fermin',
  'fernando francisco gabriel gonzalo gregorio guillermo hugo ignacio ismael ivan',
  'jaime javier jesus joaquin jorge jose juan julian julio luis manuel mariano',
  'mario miguel oscar pablo pedro rafael ramon raul ricardo roberto ruben salvador',
  'samuel sergio victor ana beatriz carmen cristina dolores elena eva ines irene',
  'isabel josefa laura lucia luisa maria marta mercedes nuria patricia paula pilar',
  'raquel rocio rosa sara silvia sofia teresa antoni jaume joan jordi josep marc',
  'montserrat oriol pere xavier anxo brais uxia xoan xose aitor ane iker inaki jon',
  'mikel unai agusti alvar amparo anselmo arturo aurelio belen bernardo celia',
  'clara cristian eladio emiliano ernesto esther eusebio federico florencio gema',
  'gerardo gloria hector higinio inmaculada isidro jacinto jeronimo josefina',
  'juana leandro lidia lorena manuela marcelino marcelo margarita matias maximo',
  'moises monica natalia noelia rosario sandra saturnino sonia susana teodoro',
  'valentin veronica victoriano virginia yolanda',
];

/** Words that show that a value is an organization or a heading, not a person. */
export const NON_PERSON_WORDS = [
  'sociedad societat sociedade club asociacion junta ayuntamiento federacion',
  'gobierno comunidad consejeria direccion ministerio guardia seguro seguros mutua',
  'compania sl sa coto finca caza caca cazadores licencia permiso tarjeta documento',
  'certificado datos fecha servicio delegacion departamento seccion oficina responsabilidad',
];
