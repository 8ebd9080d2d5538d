// Words that cells hold in the app's ten languages, separated by `|`. Comparison ignores letter
// case, accents, spaces and punctuation.

export const STATUS_WORDS = {
  growing:
    'growing|alive|living|active|wächst|wachsend|im Wachstum|lebt|lebend|aktiv|creciendo|en crecimiento|viva|vivo|' +
    'activa|activo|en croissance|croissance|vivant|vivante|in crescita|crescendo|em crescimento|' +
    '生育中|成長中|生長中|育成中|栽培中|성장 중|생장 중|生长中|存活',
  dormant:
    'dormant|dormancy|resting|ruhend|ruht|Ruhe|in Ruhe|Ruhephase|Ruhezeit|Winterruhe|en reposo|reposo|latente|' +
    'en dormance|dormante|au repos|en repos|a riposo|in riposo|dormiente|dormente|em dormência|' +
    '休眠|休眠中|休眠期|휴면|휴면 중',
  propagating:
    'propagating|propagation|Vermehrung|in Vermehrung|propagación|en propagación|en multiplication|' +
    'multiplication|bouturage|propagazione|in propagazione|propagação|em propagação|繁殖|繁殖中|번식|번식 중',
  given_away:
    'given away|gave away|gifted|rehomed|verschenkt|abgegeben|regalada|regalado|donné|donnée|' +
    'regalata|regalato|ceduta|ceduto|doada|doado|譲渡|譲渡済|譲渡済み|나눔|나눔함|已送出|已送人|送人|已赠送|已贈送',
  sold:
    'sold|verkauft|vendida|vendido|vendu|vendue|venduta|venduto|' +
    '売却|売却済|売却済み|販売済|販売済み|판매됨|판매 완료|已售|已售出|已卖出|已賣出',
  dead:
    'dead|died|deceased|rip|tot|eingegangen|gestorben|abgestorben|muerta|muerto|mort|morte|morta|morto|' +
    '枯死|枯れた|枯れ|죽음|고사|死亡|已死亡|已枯死',
};

/** These words are more specific than the status, so the cell also goes into the notes. */
export const APPROXIMATE_STATUS_WORDS = {
  propagating:
    'cutting|leaf cutting|rooting|Steckling|esqueje|bouture|talea|estaca|葉挿し|挿し木|発根管理中|잎꽂이|삽목|叶插|葉插|扦插',
  given_away: 'traded|swapped|donated|getauscht|분양',
  dead: 'lost|rotted|killed|verfault|vertrocknet|erfroren|podrida|pourrie|marcita|仙去|化水',
};

/** As the title of a file, a sheet or a list, these mark all its plants as wished for. */
export const WISHLIST_TITLES =
  'wishlist|my wishlist|plant wishlist|want list|Wunschliste|Suchliste|lista de deseos|liste de souhaits|' +
  'liste d’envies|lista dei desideri|lista de desejos|欲しいものリスト|ほしい物リスト|ウィッシュリスト|위시리스트|' +
  '心愿单|愿望清单|心願單|願望清單';

/** As a status, these mark a plant as wished for. */
export const WISHLIST_WORDS =
  `${WISHLIST_TITLES}|on wishlist|wish|wished for|want|wanted|to buy|Wunsch|gesucht|deseada|à acheter|` +
  'desiderata|desejada|欲しい|ほしい|購入予定|위시|구매 예정|想买|想要|想買';

export const SOURCE_WORDS = {
  market:
    'market|plant market|plant fair|fair|Markt|Pflanzenmarkt|Börse|Pflanzenbörse|mercado|mercado de plantas|' +
    'mercadillo|feria|marché|marché aux plantes|foire|mercato|mercatino|fiera|feira|feira de plantas|' +
    '即売会|植物市|市場|マーケット|시장|마켓|식물 마켓|花市|市场|市集',
  shop:
    'shop|store|plant shop|Laden|Geschäft|tienda|magasin|boutique|negozio|loja|' +
    '店|店舗|ショップ|園芸店|가게|매장|상점|商店|店家|实体店|實體店|花店',
  online:
    'online|internet|web|online shop|online store|en línea|en ligne|' +
    'オンライン|ネット|通販|ネット通販|온라인|인터넷|网购|網購|线上|線上|网店|網路',
  nursery:
    'nursery|Gärtnerei|vivero|pépinière|vivaio|viveiro|ナーセリー|農園|농장|농원|苗圃|園藝場|大棚',
  other: 'other|Sonstige|Sonstiges|andere|otro|otra|autre|altro|outro|outra|その他|기타|其他',
};

/** These words are more specific than the source, so the cell also goes into the notes. */
export const APPROXIMATE_SOURCE_WORDS = {
  market: 'show|plant show|plant sale|farmers market|flea market|Flohmarkt|Kakteenbörse',
  shop:
    'garden centre|garden center|supermarket|florist|Gartencenter|Baumarkt|Supermarkt|supermercado|' +
    'jardinerie|supermercato|ホームセンター|화원',
  other:
    'gift|swap|trade|friend|seed|cutting|Geschenk|Tausch|Aussaat|regalo|intercambio|cadeau|échange|' +
    'scambio|presente|troca|もらい物|交換|実生|선물|교환|赠送|贈送|交换',
};

/** Placeholders for an empty cell. Compared exactly. */
export const EMPTY_CELL_MARKS = '-|--|---|–|—|―|ー|－';

/** These repeat the cell above. Only letter case is ignored. */
export const DITTO_MARKS = `"|”|“|„|〃|''|-"-|ditto|dito|dto.|idem|同上`;

export const FREE_PRICE_WORDS = 'free|gratis|kostenlos|gratuit|gratuito|無料|무료|免费|免費';

/** After a number and in place of a name, these mark a totals row: "152 plants". */
export const PLANT_COUNT_WORDS = 'plants|Pflanzen|plantas|plantes|piante|株|鉢|개|盆';

/** In place of a name, these mark a row that sums up the others. */
export const TOTALS_WORDS =
  'total|totals|subtotal|grand total|sum|average|total plants|total cost|total spent|total value|' +
  'Summe|Gesamt|Gesamtsumme|Zwischensumme|insgesamt|Ergebnis|Gesamtergebnis|suma|totales|total general|somme|totaux|totale|soma|total geral|' +
  '合計|小計|総計|集計|計|합계|소계|총계|合计|小计|总计|總計';
