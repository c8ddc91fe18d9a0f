/** Names and abbreviations in Spanish, Catalan, Galician, Basque and English. */
export const MONTH_NAMES = [
  'enero ene gener gen xaneiro xan urtarrila jan january',
  'febrero feb febr febrer febreiro otsaila february',
  'marzo mar marc martxoa march',
  'abril abr apirila apr april',
  'mayo may maig maio mai maiatza',
  'junio jun juny xuno xun ekaina june',
  'julio jul juliol xullo xul uztaila july',
  'agosto ago agost ag abuztua aug august',
  'septiembre setiembre sep sept set setembre setembro iraila september',
  'octubre oct outubro out urria october',
  'noviembre nov novembre novembro azaroa november',
  'diciembre dic desembre des decembro dec abendua december',
];
