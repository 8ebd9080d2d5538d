import { STATUS_WORDS, WISHLIST_WORDS } from './valueWords';

// Header words in the app's ten languages, separated by `|`. Comparison ignores letter case,
// accents and punctuation. `#` and `№` read as "no".

/**
 * These words name a field alone or inside a longer header. When a header has words of several
 * fields, the earlier field wins: "Summer watering" is a season, "Seller name" a seller.
 */
export const HEADER_WORDS = {
  lastRepottingDate:
    'last repotted|last repotting|last repot|last re potted|last potted|repotted on|date repotted|' +
    'zuletzt umgetopft|umgetopft am|letztes Umtopfen|último trasplante|dernier rempotage|' +
    'ultimo rinvaso|último replantio|último transplante|前回の植え替え|最終植え替え|最後の植え替え|' +
    '마지막 분갈이|최근 분갈이|上次换盆|最近换盆|上次換盆|最近換盆',
  lastFertilizingDate:
    'last fertilized|last fertilised|last fertilizing|last fertilising|last fed|last feed|last feeding|' +
    'date fertilized|date fertilised|zuletzt gedüngt|gedüngt am|letzte Düngung|último abonado|último abono|' +
    'última fertilización|dernier engrais|dernière fertilisation|ultima concimazione|última adubação|' +
    '前回の施肥|最終施肥|前回の肥料|마지막 비료|최근 비료|上次施肥|最近施肥',
  saleDate:
    'sale date|date of sale|date sold|sold date|sold on|Verkaufsdatum|verkauft am|fecha de venta|date de vente|' +
    'data di vendita|data vendita|data da venda|data de venda|売却日|販売日|판매일|판매 날짜|售出日期|出售日期|卖出日期|賣出日期',
  salePriceAmount:
    'sale price|sales price|selling price|sold price|price sold|sold for|Verkaufspreis|verkauft für|Erlös|' +
    'precio de venta|prix de vente|prezzo di vendita|preço de venda|売却価格|売却額|販売価格|売値|판매 가격|판매가|' +
    '售价|售價|售出价|售出價|卖出价|賣出價',
  buyer:
    'buyer|sold to|Käufer|verkauft an|comprador|vendida a|vendido a|acheteur|vendu à|vendue à|acquirente|' +
    'venduta a|venduto a|購入者|売却先|販売先|구매자|买家|買家',
  // Subjects without a field, so that "Winter temperature" and "Total price" match nothing below.
  unmapped:
    'family|author|owner|synonym|synonyms|former|previous|old|parent|parents|photo|image|picture|url|link|' +
    'temp|temperature|light|sun|fertilizer|fertiliser|fertilizing|fertilising|fertilization|feeding|' +
    'repotting|sale|selling|total|shipping|conservation|iucn|cites|times|per week|per month|ml|size|height|' +
    'Familie|Autor|Foto|Bild|Temperatur|Licht|Dünger|Düngen|Düngung|Größe|pro Woche|pro Monat|' +
    'familia|temperatura|luz|abono|venta|veces|tamaño|famille|auteur|lumière|engrais|vente|fois|taille|' +
    'famiglia|autore|luce|concime|vendita|volte|adubo|adubação|venda|vezes|tamanho|' +
    '科名|写真|温度|肥料|回数|合計|送料|과명|사진|온도|비료|횟수|照片|溫度|施肥|光照|次数|次數',
  notes:
    'notes|note|comments|comment|remarks|remark|memo|Notizen|Notiz|Bemerkung|Bemerkungen|Anmerkung|' +
    'Anmerkungen|Kommentar|notas|nota|comentarios|observaciones|remarques|remarque|commentaire|' +
    'commentaires|observations|commenti|osservazioni|annotazioni|observações|observação|anotações|' +
    'メモ|備考|コメント|메모|비고|备注|備註|笔记|筆記',
  fieldNumber:
    'field number|Cole no|Cole number|' +
    'field no|field nr|field num|field code|field id|field collection|collector number|collector no|' +
    "collectors number|collector's number|Feldnummer|Feld Nr|Feldnr|Sammelnummer|número de campo|no de campo|" +
    'número de colecta|numéro de collecte|no de collecte|numéro de terrain|numero di campo|numero di raccolta|' +
    'número de coleta|フィールドナンバー|フィールド番号|採集番号|필드 넘버|필드 번호|채집 번호|野外编号|采集编号|采集号|' +
    '野外編號|採集編號|田野編號',
  statusReason:
    'cause of death|status reason|Todesursache|Verlustursache|cause de la perte|' +
    'causa de muerte|cause de la mort|causa della morte|' +
    'causa da morte|枯れた原因|死因|고사 원인|死亡原因',
  deathDate:
    'died|date of death|death date|Todesdatum|eingegangen|gestorben|fecha de muerte|date de mort|' +
    'Verlustdatum|date de la perte|고사한 날짜|' +
    'date de décès|data di morte|data da morte|枯死日|枯れた日|고사일|죽은 날|死亡日期',
  lastWateringDate:
    'last watered|last watering|last water|watered on|date watered|zuletzt gegossen|gegossen am|letztes Gießen|' +
    'letzte Bewässerung|último riego|dernier arrosage|ultima annaffiatura|ultima innaffiatura|' +
    'ultima irrigazione|última rega|最終水やり|前回の水やり|最後の水やり|마지막 물|최근 물|물 준 날|' +
    '上次浇水|最后浇水|最近浇水|上次澆水|最後澆水|最近澆水',
  nextWateringDate:
    'next watering|next water|water next|watering due|nächstes Gießen|nächste Bewässerung|' +
    'nächster Gießtermin|próximo riego|prochain arrosage|prossima annaffiatura|prossima innaffiatura|' +
    'prossima irrigazione|próxima rega|次回の水やり|次回水やり|次の水やり|다음 물|下次浇水|下次澆水',
  intervalSpring:
    'spring|Frühling|Frühjahr|Frühlingsintervall|primavera|primaverile|printemps|春|봄',
  intervalSummer: 'summer|Sommer|Sommerintervall|verano|été|estate|estivo|verão|夏|여름',
  intervalAutumn:
    'autumn|fall|Herbst|Herbstintervall|otoño|automne|autunno|autunnale|outono|秋|가을',
  intervalWinter: 'winter|Winterintervall|invierno|hiver|inverno|invernale|冬|겨울',
  interval:
    'interval|frequency|watering|water every|days between|Intervall|Gießintervall|Gießabstand|Gießen|' +
    'Ganzjahresintervall|Bewässerung|intervalo|frecuencia|riego|intervalle|fréquence|arrosage|intervallo|frequenza|' +
    'annaffiatura|irrigazione|frequência|rega|水やり|間隔|물주기|주기|간격|浇水|澆水|间隔',
  currency: 'currency|Währung|moneda|divisa|devise|valuta|moeda|通貨|통화|货币|币种|貨幣|幣別',
  priceAmount:
    'price|cost|paid|purchase price|price paid|Preis|Kaufpreis|Einkaufspreis|Einzelpreis|Kosten|bezahlt|precio|coste|costo|' +
    'prix|coût|prezzo|preço|custo|valor pago|価格|値段|金額|単価|購入額|가격|금액|구입가|구매가|价格|價格|金额|单价|單價|价钱|價錢|' +
    '入手价|入手價|购入价|購入價',
  seller:
    'seller|vendor|supplier|dealer|bought from|purchased from|acquired from|obtained from|received from|' +
    'where bought|where purchased|where acquired|place of purchase|purchase location|purchase place|' +
    'nursery name|shop name|store name|Verkäufer|Händler|Lieferant|Anbieter|gekauft bei|gekauft von|Kaufort|' +
    'vendedor|proveedor|lugar de compra|vendeur|fournisseur|acheté chez|' +
    "lieu d'achat|venditore|fornitore|acquistato da|luogo di acquisto|fornecedor|local de compra|" +
    '購入先|購入店|購入場所|入手先|販売者|販売店|구입처|구매처|판매자|판매처|卖家|賣家|商家|购买地点|購買地點',
  purchaseDate:
    'purchase date|date purchased|date bought|date acquired|acquisition date|accession date|' +
    'purchase|purchased|bought|acquired|acquisition|obtained|received|' +
    'Kaufdatum|Kauf|gekauft|erworben|Erwerb|Erwerbsdatum|Anschaffung|Anschaffungsdatum|Zugangsdatum|erhalten|' +
    'compra|comprado|comprada|adquisición|adquirido|achat|acheté|acquisto|acquistato|acquistata|acquisizione|aquisição|' +
    '購入日|購入年月日|入手日|お迎え|구입일|구매일|입양일|구입 날짜|구매 날짜|' +
    '购买日期|购入日期|购买时间|购入时间|入手时间|購買日期|購買時間|入手時間',
  locality:
    'locality|habitat|origin|provenance|collection site|collection data|Fundort|Naturstandort|Heimat|localidad|origen|' +
    'localité|origine|località|localidade|origem|産地|自生地|산지|자생지|产地|產地',
  source:
    'source|Quelle|Bezugsquelle|Herkunft|fuente|procedencia|fonte|provenienza|' +
    '入手方法|入手元|入手経路|購入方法|출처|구입 경로|구매 경로|来源|來源|渠道|管道',
  location:
    'location|room|shelf|bench|position|placement|Standort|Stellplatz|Platz|Zimmer|Raum|Regal|ubicación|' +
    'localización|emplacement|localisation|posizione|ubicazione|collocazione|localização|local de cultivo|' +
    '置き場|場所|위치|장소|位置|地点|地點',
  tags: 'tags|keywords|Schlagwörter|Schlagworte|Stichwörter|etiquetas|mots clés|parole chiave',
  status: 'status|Zustand|estado|statut|état|stato|situação|状態|ステータス|상태|状态|狀態',
  accessionNumber:
    'accession|accession number|acc no|acc nr|label number|label no|tag number|tag no|plant number|plant no|plant id|' +
    'collection number|collection no|inventory number|catalog number|catalogue number|catalog no|catalogue no|cat no|' +
    'Akzessionsnummer|Inventarnummer|Sammlungsnummer|Pflanzennummer|Zugangsnummer|Pflanzen Nr|lfd Nr|' +
    "número de registro|número de accesión|número de inventario|numéro d'inventaire|numero di inventario|" +
    'no de colección|número de colección|no d’inventaire|n di collezione|numero di collezione|no na coleção|' +
    '收藏编号|收藏編號|numero di accessione|número de acesso|管理番号|登録番号|整理番号|株番号|관리 번호|등록 번호|登记号|登錄號',
  commonName:
    'common name|common names|nickname|nick name|vernacular|English name|deutscher Name|Trivialname|Spitzname|' +
    'nombre común|nombre vulgar|apodo|nom commun|nom vernaculaire|surnom|nome comune|nome volgare|' +
    'nome popular|nome comum|apelido|和名|通称|愛称|流通名|별명|애칭|국명|유통명|俗名|别名|別名|昵称|暱稱|中文名',
  name:
    'botanical|botanic|scientific|latin|binomial|taxon|botanical name|scientific name|latin name|' +
    'genus species|genus and species|botanischer|botanische|wissenschaftlicher|lateinischer|bot Name|lat Name|' +
    'Gattung Art|Gattung und Art|científico|botánico|género y especie|género especie|scientifique|botanique|' +
    'genre espèce|genre et espèce|scientifico|latino|genere e specie|gênero e espécie|学名|學名|拉丁名|학명',
  genus: 'genus|genera|Gattung|Gattungsname|género|genre|genere|属名|屬名|속명',
  species: 'species|epithet|Artname|especie|espèce|specie|種小名|种加词|종소명',
  subspecies:
    'subspecies|sub species|subsp|ssp|infraspecific|Unterart|subespecie|sous espèce|sottospecie|亜種|아종|亚种|亞種',
  variety:
    'variety|cultivar|cv|var|Sorte|Varietät|Kultivar|variedad|variété|varietà|variedade|' +
    '品種|変種|품종|변종|品种|变种|變種',
};

/**
 * Words for a name of any kind. Such a column gives the plant's name unless another column has the
 * botanical name.
 */
export const GENERIC_NAME_WORDS =
  'name|names|plant name|full name|Pflanzenname|Bezeichnung|nombre|nom|nome|名前|名称|名稱|名字|植物名|이름|식물명|명칭';

/** Directly after a status column, such a header gives the date on which the status changed. */
export const STATUS_DATE_WORDS =
  'since|seit|desde|depuis|dal|状態が変わった日|상태 변경일|变更日期|變更日期';

/** These words name a field only when they are the whole header, and lose to `HEADER_WORDS`. */
export const WHOLE_HEADER_WORDS = {
  // Not "succulent" or "cactus": in the singular they are values of a Type column.
  genericName:
    'plant|plants|my plants|plant list|succulents|my succulents|cacti|my cacti|specimen|item|title|' +
    'Pflanze|Pflanzen|Pflanzenliste|Kakteen|Sukkulenten|planta|plantas|suculentas|plante|plantes|' +
    'pianta|piante|植物|식물',
  genus: '属|屬|속',
  species: 'sp|spp|Art|Art Sorte|種|種名|종|종명|种|种名|物种|物種',
  subspecies: 'forma',
  variety: 'clone',
  commonName: 'common|aka',
  accessionNumber:
    'no|nr|num|number|id|ref|reference|code|label|tag|Nummer|Etikett|número|código|etiqueta|codice|etichetta|' +
    'étiquette|番号|번호|编号|編號|序号|序號',
  fieldNumber: 'fn|f n|field',
  statusReason: 'reason|Grund|motivo|motif|理由|사유|原因',
  source: 'origin|provenance|Bezug|origen|origine|origem|入手先',
  purchaseDate:
    'date|added|date added|added date|since|Datum|seit|Zugang|fecha|desde|depuis|data|dal|日付|날짜|일자|日期',
  priceAmount: 'value|Betrag|Wert|EK|importe|valor|montant|importo',
  seller:
    'from|where from|bought at|purchased at|nursery|shop|store|grower|Gärtnerei|vivero|tienda|pépinière|magasin|' +
    'vivaio|negozio|viveiro|loja|店|店名|店铺|店家',
  location:
    'where|place|spot|site|Ort|wo|lugar|lieu|pièce|luogo|dove|local|' +
    'area|rack|greenhouse|Bereich|Gewächshaus|estante|étagère|ripiano|prateleira|エリア|棚|구역|선반|区域|區域',
  interval: 'water|Wasser|agua|regar|eau|arroser|acqua|水|물',
  lastRepottingDate:
    'repotted|umgetopft|trasplantado|rempoté|rinvasato|植え替え日|분갈이 날짜|换盆日期|換盆日期',
  lastFertilizingDate: 'fertilized|fertilised|fed|gedüngt',
  tags: 'tag|タグ|태그|标记|標記|标签|標籤',
  // Above dates, "Sold" is the date of the sale. Above yes and no, it is the status.
  saleDate: STATUS_WORDS.sold,
  status: `state|condition|health|alive|living|dead|died|dormant|lebt|tot|${STATUS_WORDS.sold}`,
  wishlist: WISHLIST_WORDS,
  lastWateringDate: 'watered|watering date|gegossen|水やり日|浇水日期|澆水日期',
  nextWateringDate: 'next due',
  notes:
    'description|details|info|obs|Beschreibung|descripción|descrizione|descrição|説明|설명|说明|說明',
};
