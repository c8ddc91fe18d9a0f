/** Words that name an issuing body, by kind of body. */
export const AUTHORITY_TERMS = {
  government: [
    'comunidad, junta, gobierno, principado, región de murcia, ciudad autónoma',
    'diputación, cabildo, generalitat, govern, consell, comunitat, xunta',
  ],
  // Separate kinds, so that a bilingual letterhead yields its Spanish name.
  basqueGovernment: ['foru aldundia, jaurlaritza, gobernua'],
  basqueFederation: ['federazioa'],
  department: [
    'consejería, conselleria, departamento, departament, dirección general',
    'delegación territorial, delegación provincial, servicio territorial, instituto',
  ],
  federation: ['federación, federació'],
  nationalFederation: ['federación española'],
  insurer: [
    'compañía, seguros, aseguradora, mutua, mutualidad, reaseguros, previsora',
    'assegurances, asseguradora, aseguruak, insurance, mutuasport, mapfre, allianz',
    'axa, generali, caser, reale, zurich, helvetia, ocaso, pelayo, occident',
  ],
  groundHolder: [
    'sociedad, club, asociación, agrupación, peña, ayuntamiento, junta vecinal',
    'comunidad de propietarios, societat, associació, ajuntament, sociedade',
    'concello, elkartea, udala, sl',
  ],
  civilGuard: ['guardia civil'],
  police: ['policía, oficina de extranjería'],
  ministry: ['ministerio del interior, intervención de armas'],
  unrelated: [
    'correduría de seguros, agente de seguros, dirección general de seguros',
    'compensación de seguros, en compañía de un, animales de compañía',
  ],
};
