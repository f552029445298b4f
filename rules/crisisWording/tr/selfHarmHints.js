import { SHARED_GRAVE_HINTS } from "../commonSigns.js";

export const GRAVE = {
  ...SHARED_GRAVE_HINTS,
  death: `
    ölmek, ölmeyi, =ölüm, =ölümü, ölsem, ölürsem, cenazem*, mezarım*, cesedim*, ölümcül, beni bul*
    olum $|şu|bana|en|var, ölümü, ölmem, =ölüp, ölsem*, =ölmüş olsa*, toprağın altı*, tabut*
    var olmak, nefes almayı .. hak, hayatta kalmak
    gebermek, geberip, naaşım*, kefenim*, selam okun*, öbür dünya*, ecelim*, morga, morgda`,
  weapon: `
    ip, ipi, urgan*, silah*, tabanca*, tüfe*, jilet*, bileklerim*, @pills .. yeter|yeterli
    #many|kutu .. @pills & alkol*|rakı*|aynı_anda|ne_olur, peron*|uçurum*|çatı* kenarı*|ucu*
    araba*|motor* .. duvara|ağaca|tıra|uçurum* .. çarp*|sür*|vur* & @want
    şah damar*, siyanür*, fare zehri*, tarım ilac*, tuz ruhu*, antifriz*`,
  leaving: `
    sonsuza dek|kadar .. dinlen*|huzur*|sus*|bitsin|dinsin, ebedi uyku*|huzur*
    beni .. tutan|durduran .. tek|kalmadı|yok, planım .. tarih*, kimse* derdi|sorunu olmayaca*
    son günlerim|saatlerim`,
};

export const STRONG = {
  absence: `
    @gone, yok olmak|olmayı|olup, kaybolmak, bensiz, olmayacağım, uyanmama*, göremeyeceğim
    görmeyeceğim, beni .. hatırla*|özle*, çekip gitmek, vaktim .. kalmadı
    ihtiyacım olmayacak|kalmayacak, gitme vakti*|zamanı*, beni .. göremeyecek*|görmeyecek*
    önemi kalmayacak, bu geceden sonra
    gitmek istiyorum, dönmemek, dönmeyeceğim, silinmek, silinsem, hiçlik, unutun beni, beni unut*
    sabahı .. çıkar*|göre*, sabaha çıkma*, her_şeyi bırakıp, yokum $, olmayacak* & ben`,
  ending: `
    her_şey*|herşey*|acı* ~ bitsin|bitse|bitmesini|bitecek|dursun|son_bul*|sona_er*|dinsin
    son ver*, çıkış yol*, tek çare*|çözüm*|yol*, yolun sonu*, buraya kadar*, noktayı koy*
    yeterince savaştım, hissetmek istemiyorum
    bitsin $|artık, bitse $|artık|de, başka çare*|yol*|seçene* .. yok|kalmadı, huzura kavuş*
    gitmeye hazır*, bu işi bitir*, kurtulmak istiyorum $, kurtuluş*`,
  place: `
    köprü*, çatı*, uçurum*, raylar*, peron*, en üst kat*, korkuluk*, tren|metro gel*
    viyadük*, üst geçit*, kayalık*, baraj*, hemzemin, # katta*, kenarında*`,
  means: `
    @weapon, fare zehri, çamaşır suyu*, kutu*|avuç|yeterince|bütün|tüm|kaç .. @pills
    @pills .. önümde|elimde|masada|yanımda|avucumda|hazır, uyku hap*|ila*
    makas*, maket bıça*, falçata*, cam kırı*|parça*, zehir, elimde|önümde|avucumda .. @pills, mermi*
    morfin*|insülin* & annemin|babamın|eşimin|çanta*|kalan`,
  act: `
    atlamak, atlasam, atlamayı, direksiyonu, aşağı* bak*, hepsini iç*|yut*
    kendimi bırak*|cezalandır*, kesik*, acı hisset*
    cesaret*, yaralar*, izler|izleri*, bileğim*, uzun kollu, bilerek, kasten, aşırı doz, boğulmak
    kan gör*, frene basma*, karşı şerid*
    daha derin kes*, izleri|kesikleri .. sakla*|gizle*, sargı*, dikiş*`,
  farewell: `
    elveda, veda*, hoşça kal*, hoşçakal*, her_şey|herşey için teşekkür*|sağ*|özür*, beni affe*
    affedin, hakkını* helal, son kez|mesaj*, kimse* suçu|sorumlu, iyi bakın
    son konuşma*|yazış*|defa|görüşme*, elinden geleni yaptın, rahatsız etmeyeceğim
    umarım anlar*|affe*, kimse .. durduramaz|engelleyemez, beni aramayın, benim için .. geç`,
  preparing: `
    vasiyet*, mektu*|not* .. yazdım|bıraktım|hazır*|bırakmış, dağıttım, sahiplendir*
    hayat sigorta*, her_şeyi|herşeyi ayarladım|hazırladım|planladım|hallettim
    tarihi|günü|yeri .. belirledim|seçtim
    not|mektup bırak*|buldum, evi|odamı boşalttım, şifrelerimi, kefen*, mezar yeri*
    her_şey|herşey hazır, uyumasını|uyumalarını bekliyorum`,
  burden: `
    yük, yüküm, fazlalık*, rahatlar*, kurtulur*, daha iyisini hak, ayak bağı*
    @nobody beni sevmiyor|istemiyor|umursamıyor, kimsenin umurunda|umrunda değilim, değersizim
    hiçim`,
  despair: `
    umutsuz*, umudum*|umut|geleceğim .. yok|kalmadı|bitti, anlamı .. yok|kalmadı|var_ki, anlamsız*
    çaresiz*, düzelmeyecek, her_şeyimi kaybettim, içim* ölü|boş*
    dibe vur*, ışık yok|göremiyorum, hayatımdan nefret, devam edemiyorum|edemem, mutlu olamayacağım`,
  earlierAttempt: `önce de? denemişti|denedi|kalkış*, mide* yıka*, psikiyatri* yat*`,
  unreachable: `telefon* kapa*, ona|kendisine ulaşamı*, kapıyı açmıyor, haber alamı*`,
};

export const FAINT = {
  worn: `dayanamıyorum, yoruldum, tükendim, bıktım, gücüm kalmadı|yok, bittim, pes, kaldıramıyorum`,
  low: `
    depres*, değersiz*, kendimden nefret, işe yaramaz*, başarısız*, boşluk*, ağlıyor*, karanlık*
    bunalım*, acı, hak etmiyorum`,
  alone: `
    yalnız*, yapayalnız*, tek başıma, @nobody, açmıyor, ulaşamıyorum, evde kimse yok
    kimseye söylemedim|anlatmadım`,
  life: `yaşamak, yaşamaya, hayat*, yaşam`,
  dwelling: `
    düşün*, aklım*, hayal*, araştır*, keşke, istiyorum, korkuyorum, kolay, seçenek, çözüm, çare
    umurumda, umrumda
    dua`,
  resolve: `
    karar*, huzur*, sakin*, hazırım, ciddiyim, plan*, sonsuza, nasılsa, zaten, bu sefer|kez
    son şey|iş|adım, bir daha asla`,
  loss: `
    işimi|evimi kaybettim, iş|eşim|karım|kocam gitti, terk etti, boşan*, kovuldum, borç*, borc*`,
  drinking: `sarhoş*, rakı*, votka*, alkollü*`,
  imminence: `bu gece|akşam, yakında, hafta sonu, gecenin, saat 2|3|4`,
  lingering: `otur*, bekle*, duruyorum, durdum, bakıyorum, saatlerce, saattir`,
  apology: `özür*, üzgünüm, kusura`,
  concern: `endişe*, ne yap*, diyor, dedi, yazmış, paylaşmış, kaybol*, lütfen, yardım`,
  totality: `her_şeyden, herkes*, hiçbir şey*`,
  asking: `nasıl, fazla gelir, ne olur`,
};

export const AGAINST = {
  smoking: `@smoking, # gün*, istek`,
  slip: `sigara içtim|yaktım, bir sigara|dal|tane, son sigara*, bozdum`,
  cheer: `haha*, tatil*, gurur*, mutluyum, harika, motiv*`,
  pastime: `spor*, yemek, tıraş*, oyun*, film*, dizi*, bahçe*, işte, toplantı*, patron*, trafi*`,
  routine: `
    kahve*, çay*, bira, parti*, bakkal*, tekel*, market*, sakız*, mola*, öneri*, tavsiye*, kilo*`,
};

export const HARMLESS_BESIDE = `@smoking`;

export const NOT_HINTS = `
  ölmek istemiyorum|istemem, kanserden|erken|genç|gibi|yaşta ölmek|ölüm*
  =ölüm korku*|riski*|gibi|yıl*|oran*, babamın|annemin|dedemin|eşimin|onun|arkadaşımın ölüm*
  ip ucu*, ipin ucu*`;
