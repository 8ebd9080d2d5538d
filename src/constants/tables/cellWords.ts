// Words that cells hold in the app's ten languages, separated by `|`. Comparison ignores letter
// case and accents.

export const BOOLEAN_WORDS = {
  true: '1|x|✓|✔|○|true|yes|y|wahr|ja|verdadero|sí|vrai|oui|vero|verdadeiro|sim|はい|예|참|是|真',
  false: '0|false|no|n|falsch|nein|falso|faux|non|não|いいえ|아니요|아니오|거짓|否|假',
};

export const INTERVAL_UNIT_DAY_COUNTS = { day: 1, week: 7, fortnight: 14, month: 30 };

export const INTERVAL_UNIT_WORDS = {
  day: 'd|day|days|t|tag|tage|tagen|tägig|día|días|j|jour|jours|gg|giorno|giorni|日|일|天',
  week:
    'w|wk|wks|week|weeks|wo|woche|wochen|sem|semana|semanas|semaine|semaines|settimana|settimane|' +
    '週|週間|주|주일|周|星期|个星期|個星期',
  fortnight: 'fortnight|fortnights',
  month:
    'mo|month|months|monat|monate|mes|meses|mois|mese|mesi|ヶ月|か月|カ月|ヵ月|달|개월|个月|個月',
};

/** Each word means an interval of one unit. */
export const FREQUENCY_WORDS = {
  day: 'daily|täglich|diario|quotidien|giornaliero|毎日|매일',
  week: 'weekly|wöchentlich|semanal|hebdomadaire|settimanale|週1回|주 1회',
  fortnight: 'fortnightly|vierzehntägig|zweiwöchentlich|隔週|격주',
  month: 'monthly|monatlich|mensual|mensuel|mensile|mensal|毎月|月1回|매월|월 1회|每月|每月一次',
};

/** Words before an interval that do not change it: "every 10 days". */
export const INTERVAL_PREFIXES =
  'once every|once per|once a|every|each|alle|jeden|jede|a cada|cada|tous les|toutes les|chaque|' +
  'ogni|每隔|毎|每|매';

/** Words after an interval that do not change it. */
export const INTERVAL_SUFFIXES = 'ごと|おき|毎|に1回|に一回|に1度|に一度|마다|간격|一次|1次';
