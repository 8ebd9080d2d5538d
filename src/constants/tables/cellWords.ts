// Words that cells hold in the app's ten languages, separated by `|`. Comparison ignores letter
// case and accents.

export const BOOLEAN_WORDS = {
  true: '1|x|✓|✔|○|true|yes|y|wahr|ja|verdadero|sí|vrai|oui|vero|verdadeiro|sim|はい|예|참|是|真',
  false: '0|false|no|n|falsch|nein|falso|faux|non|não|いいえ|아니요|아니오|거짓|否|假',
};

export const INTERVAL_UNIT_DAY_COUNTS = { day: 1, week: 7, fortnight: 14, month: 30 };

/** Without a number, each word means one unit: "weekly", "every month". */
export const INTERVAL_UNIT_WORDS = {
  day:
    'd|day|days|daily|t|tag|tage|tagen|tägig|täglich|día|días|diario|j|jour|jours|quotidien|' +
    'g|gg|giorno|giorni|日|일|天',
  week:
    'w|wk|wks|week|weeks|weekly|wo|woche|wochen|wöchentlich|sem|semana|semanas|semanal|' +
    'semaine|semaines|hebdomadaire|settimana|settimane|settimanale|週|週間|주|주일|周|星期|个星期|個星期',
  fortnight: 'fortnight|fortnights|fortnightly|vierzehntägig|zweiwöchentlich',
  month:
    'mo|month|months|monthly|monat|monate|monatlich|mes|meses|mensual|mois|mensuel|mese|mesi|' +
    'mensile|mensal|月|ヶ月|か月|カ月|ヵ月|달|개월|월|个月|個月',
};

/** Words before an interval that do not change it: "every 10 days". */
export const INTERVAL_PREFIXES =
  'once every|once per|once a|every|each|alle|jeden|jede|a cada|cada|tous les|toutes les|chaque|' +
  'ogni|每隔|毎|每|매';

/** Words after an interval that do not change it. */
export const INTERVAL_SUFFIXES = 'ごと|おき|毎|に1回|に一回|に1度|に一度|마다|간격|一次|1次';
