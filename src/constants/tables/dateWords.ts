/**
 * Month names in English, German, Spanish, French, Italian and Portuguese, January first. A prefix
 * of three or more letters also names the month. The other languages number their months.
 */
export const MONTH_NAMES = [
  ['January', 'Januar', 'Jänner', 'enero', 'janvier', 'gennaio', 'janeiro'],
  ['February', 'Februar', 'febrero', 'février', 'febbraio', 'fevereiro'],
  ['March', 'März', 'Maerz', 'Mrz', 'marzo', 'mars', 'março'],
  ['April', 'abril', 'avril', 'aprile'],
  ['May', 'Mai', 'mayo', 'maggio', 'maio'],
  ['June', 'Juni', 'junio', 'juin', 'giugno', 'junho'],
  ['July', 'Juli', 'julio', 'juillet', 'luglio', 'julho'],
  ['August', 'agosto', 'août'],
  ['September', 'septiembre', 'setiembre', 'septembre', 'settembre', 'setembro'],
  ['October', 'Oktober', 'octubre', 'octobre', 'ottobre', 'outubro'],
  ['November', 'noviembre', 'novembre', 'novembro'],
  ['December', 'Dezember', 'diciembre', 'décembre', 'dicembre', 'dezembro'],
];

export const WEEKDAY_NAMES =
  'Monday|Tuesday|Wednesday|Thursday|Friday|Saturday|Sunday|' +
  'Montag|Dienstag|Mittwoch|Donnerstag|Freitag|Samstag|Sonntag|' +
  'lunes|martes|miércoles|jueves|viernes|sábado|domingo|' +
  'lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|' +
  'lunedì|martedì|mercoledì|giovedì|venerdì|sabato|domenica|' +
  'segunda|terça|quarta|quinta|sexta|feira';
