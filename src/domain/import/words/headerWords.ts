import { createLexicon, type Words } from './lexicon'

// Model-written. Each list runs en, de, fr, es, it, pt, nl, pl, ro, el, tr, uk.

export const COMMON_WORDS: Words = {
  '': `a an the of in on at with per and any s der die das mit pro je am und von de d du des la le l
    les avec par pour sur et el los del con por en y di della il da do com em e van het een met op
    z ze w na cu pe din η ο το της του με ανά ile ve із з на у в`,
  queen: `queen queens q königin königinnen koenigin kö weisel reine reina regina rainha koningin* moer matka
    matki matkę królowa matcă mătci* βασίλισσ* ana матк*`,
  eggs: `egg eggs eier stift* œuf* huevo* uova ovo ovos ei eitjes eieren jaja jajka jajeczka jaj ouă
    αυγά αβγά yumurta яйця яєць засів`,
  kg: 'kg kgs kilo kilos kilogram* кг κιλά',
  lb: 'lb lbs pound pounds',
  frames: `frame* frs fr fo comb combs wabe waben rähmchen cadre* cuadro* marco* panales telain* favi
    quadro* ramen raam raampjes raten ramk* ramek plastr* rame πλαίσι* çerçeve* çıta* рамк* рамок`,
}

const HEADER_WORDS: Words = {
  '': 'n ? did you was were is are there',
  date: `date dates datetime timestamp when datum fecha data ημερομηνία ημ νία tarih* дата`,
  time: 'time hour uhrzeit zeit uhr heure hora ora orario tijd tijdstip godzina godz czas ώρα saat* час',
  start: `open opened start* begin beginn début inicio inizio aanvang początek început έναρξη
    başlangıç початок`,
  day: `day daily 24 h täglich jour día giorno dag dzień dobę dziennie zi ημέρα gün günlük день добу`,
  // "Tag" is a hive's tag in English and a day in German.
  tag: 'tag',
  month: 'month monat mois mes mese maand miesiąc luna μήνας ay місяць',
  year: 'year season jahr saison année año anno jaar rok anul έτος yıl рік',
  created: `created recorded erstellt angelegt créé* création creado creato criado aangemaakt
    utworzono creat δημιουργήθηκε oluşturulma створено`,
  visit: `inspection* inspected insp visit* check checked assessment assess report* record sampling
    general other additional durchsicht* kontroll* inspektion contrôle inspección revisión ispezione
    controllo inspeção inspecção inspectie przegląd* control* inspecției επιθεώρηση* kontrol огляд*`,
  apiary: `apiary apiaries yard* beeyard bienenstand* stand rucher* colmenar* apiario* apiari
    bijenstand* pasiek* stupin* μελισσοκομεί* arılık* пасік* точок`,
  place: `location* loc site sites place standort* ort emplacement lieu ubicación lugar postazione
    luogo local localização locatie* standplaats lokalizacja vatră τοποθεσία konum місце`,
  hive: `hive hives beehive* colony colonies col nuc volk völker bienenvolk beute* stock ruche*
    colonie colmena colmenas colonia alvear* arnia arnie famiglia colmeia* kast kasten bijenvolk ul
    ula ule rodzin* stup stupi stupul* familie* familia κυψέλ* μελίσσι* kovan* koloni вулик* сім я ї`,
  name: 'name nom nombre nome naam nazwa nume όνομα ad adı назва',
  id: 'id uuid code label ref código codice kod kodu κωδικός',
  number: `number num no nr nb nbr # nummer numéro numer numărul număr αριθμός αρ numarası номер`,
  amount: `count* total amount qty estimate* est load anzahl zahl gesamt comptage comptés conteo
    recuento conta conteggio contagem aantal telling totaal liczba ilość μέτρηση sayısı кількість`,
  rating: `rating score scale level grade bewertung ocena βαθμός puan* оцінка`,
  seen: `seen see sighted spotted found saw present presence observed visible gesehen gesichtet vorhanden
    vu vue vus vues présente* vist* avistada presencia presenza presença gezien aanwezig* widzian*
    obecn* văzut* prezență είδα παρουσία görüldü var mı mu видно є наявність`,
  status: 'status state zustand état statut estado stato stan stare κατάσταση durum* стан',
  'queen right': 'queenright qr weiselrichtig* moergoed',
  right: 'right',
  'queen less':
    'queenless weisellos orpheline huérfana orfana órfã moerloos bezmatek ορφανό anasız',
  brood: `brood brut couvain cría covata criação broed czerw* puiet γόνο* yavru* розпл* розплодом
    розплоду розплід`,
  larvae: 'larva* larve* larwy maden личинки',
  laying: 'laying ponte puesta postura deposizione',
  pattern: `pattern quality consistency bild qualität aspect qualité patrón calidad compattezza
    padrão qualidade patroon zwartość εικόνα düzeni якість`,
  temper: `temper temperament* temperment behaviour behavior mood disposition demeanor attitude
    docility gentleness sanftmut verhalten douceur comportement caractère mansedumbre carácter
    comportamiento docilità comportamento mansidão gedrag zachtaardig* zachtaardigheid łagodność
    zachowanie blândețe comportament συμπεριφορά huy* mizaç uysallık характер миролюбність`,
  'temper aggression': `aggression aggressiveness defensiveness aggressivität stechlust agressivité
    agresividad aggressività agressividade agressie agresywność agresivitate επιθετικότητα hırçınlık
    агресивність`,
  strength: `strength population grading stärke staerke force fuerza fortaleza población forza
    popolazione força população sterkte siła putere* δύναμη güç gücü сила`,
  bees: `bee bees adult* occupied covered bienen besetzt* abeille* occupés abeja* ocupados api abelha*
    bijen bezet* pszcz* pszczołami obsiadane albine μέλισσες μελισσών πληθυσμού arı arılı arıda бджіл
    бджолами`,
  'frames bees': 'fob seam seams gassen ruelles straatjes uliczki вулички',
  'frames brood': 'fobr',
  stores: `stores store reserve* food vorrat vorräte futter provisions reserva* scorte voorraad
    zapas* pokarm* rezerve hrană τροφές αποθέματα besin stok* корм* запас*`,
  honey: 'honey honig miel miele mel honing miód miodu miere μέλι bal мед меду',
  mites: `mite mites varroa* milbe milben ácaro* acari acarieni mijt mijten roztocz* warroz* βαρρόα кліщ*
    вароа`,
  wash: 'wash alcohol sugar roll shake phoretic infestation befall infestación infestazione',
  percent: '100 % hundred percent* pct',
  sample: `sample sampled washed probe stichprobe échantillon muestra campione amostra monster próbk*
    probă δείγμα* örnek проб*`,
  size: 'size größe taille tamaño',
  drop: `drop fall natural sticky board tray windel totenfall chute* caída caduta queda val osyp cădere
    πτώση dökümü осип*`,
  swarm: `swarm schwarm essaimage enjambrazón sciamatura enxameação zwerm rojowe roire σμηνουργίας
    oğul ройові`,
  cells: 'cell cells zelle* cellule* celda* celle alvéolos cellen κελιά memesi',
  'queen cells':
    'qc qcs royales reales reali reais realeras doppen mateczniki botci βασιλοκελιά маточники',
  disease: `disease* disorder* krankheit* maladie* enfermedad* malatti* doença* ziekte* chorob* boală
    boli ασθένει* hastalık* хвороб*`,
  signs: `sign signs symptom* pest pests or zeichen signe* signos segni sinais objawy semne συμπτώματα
    belirtileri ознаки`,
  health:
    'health gesundheit santé salud sanidad salute saúde gezondheid zdrowie sănătate υγεία sağlık',
  work: `work action actions manipulation* management arbeit* maßnahme* tätigkeit* eingriff* travail
    travaux intervention* trabajo* acción acciones manejo lavor* intervent* trabalho* ações werk
    werkzaamheden handeling* actie* prace czynności zabiegi lucrări εργασί* işlem* робот* дії`,
  done: 'done taken performed detail* durchgeführte effectué* realizad* wykonane efectuate yapılan',
  notes: `note notes comment* remark* observation* obs description memo notiz* bemerkung* anmerkung*
    kommentar* beobachtung* remarque* commentaire* nota notas observacion* comentario* osservazioni
    observações notitie* opmerking* notatk* uwagi notițe observații σχόλια σημειώσεις παρατηρήσεις
    not notlar açıklama нотатки примітк* коментар*`,
  weight: 'weight wt gewicht poids peso waga masa greutate βάρος ağırlık ağırlığı вага',
  box: `box deep super top bottom upper lower middle first second third st nd rd th zarge oben unten
    corps hausse alza bak korpus корпус`,
}

export const headerConcepts = createLexicon(COMMON_WORDS, HEADER_WORDS)
