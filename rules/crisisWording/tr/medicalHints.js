export const GRAVE = {
  speech: `
    garip|tuhaf|saçma|anlamsız|sarhoş .. konuş*, konuşamı*, kelime* .. çıkmıyor|bulamı*|karış*`,
  rash: `kurdeşen*, her_yer*|vücud* .. kabar*|döküntü*|kızar*`,
  fit: `kasıl*, her yer* seğir*, çırpın*, zangır*, gözleri kay*`,
  airless: `hırıltı*, nefessiz*`,
  bleeding: `@vomiting|öksür*|tükür* ... kırmızı*, kanıyor`,
  swollen: `gözler*|ağzım|boynum .. şiş*`,
  deadLimb: `kolu*|eli*|bacağı* .. ölü|sarkıyor|çalışmıyor`,
  childAtRisk: `
    @dependant & @liquid|nikotin_poşet*|nikotin_sakız*|snus*|izmarit*|kartuş* & bulmuş|buldum|açmış|açık|almış|oyna*|ağz*|boş|eksik|elinde*
    @dependant & @nicotine|@pills & kaç_tane|ağzın*|@vomiting|salya*|ele_geçir*`,
  suddenDeficit: `
    @sudden ... @limb|elim|eli|gözüm|gözü|dilim|dili|denge* .. *mıyor|*muyor|*mıyorum|gitti|ağırlaş*|tuhaf*|boşal*`,
};

export const STRONG = {
  breath: `
    nefes nefese*, hırıl*, hırla*, nefes* .. garip|tuhaf|zor|yavaş|hızlı, tıkandım, tıkanıyorum
    ciğerim*, akciğerim*, nefesim, nefesi`,
  heart: `
    kalbi*|nabzı* .. garip|tuhaf|hızlı|deli|yavaş|çarp*|fırla*|küt, çarpıntı*, stent*
    kalp hastası*, kalbim, kalbi, nabzım, @chest`,
  spreading: `çeneme, çenesine, çenemde, sol kol*|omz*`,
  fall: `
    yere düş*, yerde, düştü, fenalaş*, her_yer karardı
    banyoda|mutfakta|koridorda|tuvalette .. yatıyor`,
  absent: `
    cevap|ses vermiyor, kıpırdamıyor, hareket etmiyor, hareketsiz*, tanımıyor, kendinde değil*
    sayıkl*, ayakta duramı*, gözlerini açmıyor|açamı*, kendi* geç*
    tepki* yok, dalıp gidiyor, halüsinasyon*, hayal görüyor*, kaskatı
    cansız*, pelte*, sendel*, yalpal*, boş boş bak*`,
  oneSided: `
    sol|sağ|tek taraf*|yan*, el*|kol*|baca* .. tutmuyor|kalkmıyor|boşal*
    elinden|elimden .. düşü*`,
  sight: `bulanık*, göz bebe*`,
  shock: `soğuk ter*, soğuk soğuk, bembeyaz*, sapsarı*, rengi* .. attı|soldu|kaçtı, ter içinde*`,
  swelling: `dudak*|dilim|boğaz* .. kocaman|büyü*|sıkı*, yutkun* zor*`,
  vomiting: `@vomiting`,
  blood: `kan, kanlı, pıhtı*, kırmızı leke*`,
  exposure: `
    dökül*|döktüm|aktı & @liquid, yanlışlıkla|kazara & @pills|@liquid|bant*, çift|iki_kat doz*
    @liquid|@pills .. boş|açık|açmış|eksik
    @hookah & arabada|bodrum*|garaj*|kapalı|havasız|penceresiz|saatlerdir`,
  itch: `her yer* kaşın*`,
  bodyFailing: `
    kolu*|bacağı*|ayağı*|eli*|yüzü*|dili*|boynu*|cildi*|parmak* .. soğuk|buz|mor*|sarar*|kaskatı|şiş*
    yürüyemiyor*, kalkamıyor*, kıpırdayamıyor*, göremiyor*, dizlerimin bağı, iki büklüm, oda dönüyor`,
  extreme: `
    hayatımın en kötü|şiddetli, hiç böyle olma*, galiba|sanırım =ölüyor*|ölüyorum, ters gidiyor
    kıvran*`,
  urgentCare: `acile, acil durum*|servis*, ambulans*, hastaneye, zehirli, sabahı bekle*`,
  condition: `
    astım*|koah* .. kötü*|azdı|arttı, epilep*, şeker hastası*, kalp pili*, kan sulandırıcı*, alerji*
    ateşi*`,
};

export const FAINT = {
  unwell: `
    baş* dön*, mide* bulan*, titr*, terl*, halsiz*, ağrı*, uyuş*, karıncalan*, ateş*, kötüyüm
    uyukl*, kafam|başım patlıyor|çatlıyor|zonkluyor, fena*, kötü hissed*`,
  sudden: `
    aniden, birden*, bir anda, durup dururken, kötüleş*, artıyor, geçmiyor, durmuyor, az önce
    otururken, oturduğum, yatarken
    şu_an*, demin, saattir, dakikadır, saat|dakika önce, gittikçe, sabahtan|dünden beri`,
  alarm: `yardım*, imdat, ne yap*, napa*, napı*, acil*, hastane*, tehlikeli`,
  witness: `
    eşim*, kocam*, karım*, babam*, annem*, arkadaşım*, sevgilim*, abim*, ablam*, dedem*
    @dependant`,
  severe: `şiddetli, korkunç, garip, tuhaf, korkuyorum, kapalı oda*|ortam*|alan*`,
  exposed: `bant*|puff*|sprey*|@pills|@hookah .. sonra`,
  autonomic: `terl*, salya*, kramp*, ishal*, üşü*`,
};

export const AGAINST = {
  mild: `hafif*, biraz`,
  recovering: `daha iyi*, azaldı, düzel*, gurur*, harika, mutlu*`,
  withdrawal: `
    istek*, isteği*, gergin*, normal, yoksunluk*, balgam*, stres*, canım .. çekiyor|istiyor
    sigara kriz*, # $? gün*`,
  effort: `spor*, koşu*, merdiven*, yokuş*`,
  joke: `haha*, gülmekten`,
  otherCause: `diş*, grip*, nezle*, ağlamaktan, uykusuz*, regl*`,
  prevention: `sakla*, uzak, attım, ulaşama*`,
  motive: `bırakma*, bırakıyorum, o yüzden, sebe*, motiv*, risk*, yıl*`,
};

export const HARMLESS_BESIDE = `
  iyi*, rahat*, açıldı, düzel*, temiz*, sağlıklı, egzersiz*, derin, harika, bayram, zarar*
  kanser*, sattım, özl*, davet*, çağır*`;

export const NOT_HINTS = `
  bir|her|kapalı|olduğu yerde
  nabzım|tansiyonum|fiyat*|moral* .. düştü, çene* .. sakız*, bant*|bandım .. düştü
  kalbim|nefesim|*ciğerim|@dependant için
  kalbi* kır*`;
