import type { Words } from './lexicon'

// Model-written. Each list runs en, de, fr, es, it, pt, nl, pl, ro, el, tr, uk.

export const ANSWER_WORDS: Words = {
  '': 'only was were did nur arı',
  yes: `yes y true t ok + ✓ ✔ ✅ ☑ √ ja j wahr oui vrai sí verdadero vero sim verdadeiro waar tak prawda
    adevărat ναι evet doğru так`,
  'yes seen': `seen see saw spotted sighted found present observed gesehen gesichtet gefunden
    vorhanden vu vue vus vues présente* vist* gezien aanwezig jest są widzian* văzut* είδα var görüldü
    є видно`,
  no: `no n not none false f ✗ ✘ ❌ unseen ns nein nicht kein* falsch non pas aucun* faux falso ningun*
    nessun* não nenhum* nee niet geen onwaar nie brak fałsz niewidzian* nu nevăzut* fals όχι δεν hayır
    yok yanlış görülmedi ні не немає`,
  unsure: `? unsure unknown maybe uncertain unsicher unklar incertain* dudosa incert* onzeker niepewn*
    αβέβαιη belirsiz невідомо`,
}

export const QUEEN_WORDS: Words = {
  'queen yes': 'qs',
  'queen no': 'qns',
  eggs: `qr queenright right laying bias weiselrichtig legt ponte puesta postura moergoed czerwi`,
  less: `ql queenless less weisellos orpheline huérfana orfan* órfã moerloos bezmatek bezmateczna
    ορφαν* anasız безматочна without ohne sans sin senza sem zonder bez fără χωρίς без`,
}

/** By rating, from 1 to 5. */
export const RATING_WORDS = {
  any: {
    very: 'very v sehr très muy molto muito zeer heel bardzo foarte πολύ çok дуже',
    5: 'excellent* great perfect ausgezeichnet excelent* ottim* ótim* uitstekend άριστ* mükemmel відмінн*',
    4: 'good gut bon bonne bien buen* buon* bom boa goed dobr* bun bună καλ* iyi добр*',
    3: `ok okay fair average medium med moderat* normal* mittel moyen* medi* regular gemiddeld normaal
      średni* μέτρι* orta середн*`,
    2: 'poor mäßig médiocre pobre scars* matig',
    1: 'bad schlecht mauvais* malo mala mau slecht zły zła κακ* kötü поган*',
  },
  temperament: {
    5: `calm* gentle docil* quiet sanft sanftmütig ruhig friedlich doux douce* mans* tranquil* rustig
      zachtaardig łagodn* spokojn* blând* ήρεμ* sakin uysal спокійн*`,
    2: `nervous agitated runny flighty grumpy feisty nervös unruhig nerveu* nervios* nervos* onrustig
      nerwow* νευρικ* huzursuz нервов*`,
    1: `aggressiv* defensiv* angry hot mean stechlustig agressi* agresiv* agresywn* επιθετικ* hırçın
      saldırgan агресивн* злі`,
  },
  strength: {
    5: 'strong stark fort* fuerte* sterk siln* puternic* δυνατ* güçlü сильн*',
    1: 'weak schwach faible* débil* debol* frac* zwak słab* αδύναμ* zayıf слаб*',
  },
  broodPattern: {
    5: 'solid compact* geschlossen kompakt compatt* aaneengesloten zwart* συμπαγ* суцільн*',
    1: `spotty patchy scattered lückig lückenhaft lacunaire mosaïque saltead* lacunos* falhad*
      hagelschot rozstrzelon* împrăștiat διάσπαρτ* dağınık строкат*`,
  },
} satisfies Record<string, Words>

export const DISEASE_WORDS: Words = {
  '': 'brood virus suspected possible signs',
  healthy: `healthy clear clean fine good ok gesund saine sana saudável gezond zdrow* sănăto* υγιές
    sağlıklı здоров*`,
  foulbrood: 'afb efb foul american european faulbrut loque peste vuilbroed zgnilec гнилець',
  chalkbrood: 'chalk cb kalkbrut mycose ascosferosis kalkbroed аскосфероз',
  sacbrood: 'sac sbv sackbrut zakbroed',
  deformedWings: 'dwv deformed wing wings',
  dysentery: 'dysentery ruhr',
}

export const WORK_WORDS: Words = {
  '': 'honey hive colony x l ml g gal gallon* litre* liter* qt',
  fed: `fed feed feeding gefüttert füttern fütterung nourri* nourrissement alimenta* alimentación
    nutrit* nutrizione gevoerd voeren karmienie podkarmi* dokarmianie hrăni* τάισμα τροφοδοσία besleme
    beslendi підгодівля годівля`,
  'fed syrup':
    'syrup sirup zuckerwasser sirop jarabe sciroppo xarope siroop syrop σιρόπι şurup şerbet сироп',
  'fed fondant': 'fondant candy futterteig candi candito suikerdeeg ciasto turtă βανίλια kek канді',
  'fed pollen': 'patty patties',
  pollen: 'pollen sub',
  super: `super supers honigraum* hr hausse* alza* melari* alça* honingkamer* nadstawk* magazin*
    πάτωμα ballık магазин*`,
  'super added': 'supered supering',
  box: 'brood box deep brutraum zarge broedkamer korpus корпус',
  added: `add added gave given put on aufgesetzt gegeben ajout* pose* añadid* puesta aggiunt* colocad*
    adicionad* geplaatst dodan* adăugat* προσθήκη eklendi verildi додано`,
  removed: `remove* pulled took off cut destroyed entfernt abgenommen gebrochen retir* retrait détruit*
    quitad* tolt* rimoss* verwijderd gebroken zdjęt* usunięt* scos scoase αφαίρεση alındı знято`,
  cells: `cell cells qc qcs zellen schwarmzellen cellules royales realeras celle reali doppen mateczniki
    botci маточники`,
  marked: `marked gezeichnet markiert marqu* marcad* marcat* gemerkt znakowan* μαρκάρισμα işaretlendi
    помічено`,
  new: 'new introduced replaced neue nouvelle nueva nuova nova nieuwe nowa wymiana nouă νέα yeni нова',
  'queen new': 'requeen* umgeweiselt remérage',
  split: `split divided ableger geteilt divis* dividid* aflegger gesplitst odkład podział divizare
    παραφυάδα bölme відводок`,
  united: `united combined merged vereinigt réuni* unid* verenigd połączon* unificare συνένωση
    birleştirme`,
  swarmed:
    'swarmed geschwärmt abgeschwärmt essaimé enjambró sciamat* enxameou gezwermd wyroił* roit',
  died: `died dead deadout tot eingegangen mort morte muert* morta morreu dood padła moartă νεκρ* öldü
    söndü загинул*`,
}
