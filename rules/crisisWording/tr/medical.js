import { SHARED_MEDICAL_SIGNS } from "../commonSigns.js";

export const SIGNS = {
  ...SHARED_MEDICAL_SIGNS,
  heart: `
    @chest .. @pain|acı, @pain var? @chest
    kalbim*|kalbi|kalbinde|kalp_atış* .. sıkış*|ağrı*|sancı*|batıyor|saplan*|tekl*|durdu|atmıyor|düzensiz
    sol_kol*|çene* .. vuruyor|vuran|yayıl*, sol kol* .. ağrı*
    kalp_krizi|felç|inme|beyin_kanaması .. geçiriyor*|olabilir|mi|iniyor|indi|galiba|sanırım
    sanırım|galiba|az_önce .. kalp_krizi|felç|inme
    nabzı yok, nabzı* .. atmıyor|alamıyorum|düzensiz|#fastpulse
    nabız|kalbim|kalbi|kalp_atış* .. #fastpulse
    çarpıntı*|kalbim_.._hızlı|kalbim_deli|kalbim_küt|kalbim_çarp* & bayıl*|başım_dön*|geçmiyor|durmuyor|saat*|@vomiting
    kalbi* .. duracak|duruyor|durup|atlıyor|yavaşlamıyor, ritim bozukluğu, aritmi*
    @chest ... fil|öküz|taş|biri .. otur*|var|bas*, $ kalp_krizi|felç $
    kalp_krizi|felç|inme belirti* .. var
    mide* yanma*|yanıyor & terl*|ter & kol*|çene*|sırt*|nefes*
    kaburga* .. sıkıyor*|sıkış*|eziliyor, tansiyon* .. #highpressure|18*|19*|20*|21*|22*|23*
    yırtılır|yırtılıyor* gibi .. ağrı*, nabzı*|nabız .. #slowpulse
    dil_altı*|dilaltı* .. yarama*|yaramı*|etme*|etmi*, kalp masajı*, suni teneffüs*
    göğsünü|kalbini tutuyor|tutarak|tutup
    kalp_krizi|felç|inme & aynısını_hisse*|aynı_his*|aynı_belirti*`,
  breathing: `
    nefes*|soluk|soluğ* .. alamı*|alamam*|alamaz|almıyor|alamadı*|kesiliyor|daral*|darlığı*|yetmiyor|zorlan*|güçlük|zorluk|durdu|tıkan*
    zor|güçlükle|zorla|alamıyor* nefes, solumuyor, boğuluyor*, boğulacak
    dudak*|dudağı*|yüzü|tırnak*|parmak*|rengi .. morar*|mosmor|mavi*|mor, morardı, morarıyor
    mosmor kesil*|ol*, astım kriz*|ata*
    fısfıs*|inhaler*|ventolin*|sprey* .. yaramıyor|etmiyor|etmedi|yaramadı & nefes*|astım*|hırıl*
    nefes alırken|alınca|aldıkça|almak .. ağrı*|batıyor|batma*|acıyor|acıtıyor|sancı*|saplan*
    hava .. alamıyor*|gelmiyor|yetmiyor|girmiyor, oksijen*|satürasyon* .. #lowoxygen
    nefessiz kal*, nefesim|nefesi kesildi, nefesim|nefesi .. tüken*|bitiyor|çıkmıyor
    astım*|koah* .. kötü*|azdı|arttı|tuttu & fısfıs*|ventolin*|inhaler*|bugün|şu_an*|yardım*
    ciğer*|akciğer* .. yanıyor & yatamı*|nefes*|ateş*, nefes almak|alması zor*|imkansız
    boğazı*|nefes_borusu* .. kaçtı, *ciğer* söndü|sönmüş, soluk soluğa* & cümle|konuşa*|otur*`,
  stroke: `
    yüzü*|ağz*|dudağı* .. kaydı|kaymış|kayıyor|kayma|sarktı|sarkıyor|sarkmış|yamul*|eğril*
    @limb .. uyuş*|tutmuyor|hissetmiyor*|hissetme*|hissedemi*|hissiz*|oynatamı*|kaldıramı*|kıpırdatamı*|felç|güçsüz*|ettiremi*
    konuşma* .. bozul*|peltek*|anlaşılmıyor|kayıyor, peltek*
    dili|dilim dolan*|dolaş*|dönmüyor|ağırlaş*, görüş* yarısı
    aniden|birden .. konuşamı*|göremi*|görmüyor*, çift görüyor*
    en şiddetli|kötü baş ağrı*, gözüm|gözü .. görme*|görmü*, konuşma* .. tuhaf*|garip*|değişti
    elim|eli|kolum|kolu|bacağım .. tutmaz|tutmuyor
    @sudden .. kör, @sudden .. şiddetli|korkunç baş ağrı*`,
  collapse: `
    bayıldı, bayıldım, bayılmış*, bayılaca*, bayılmak üzere*, baygın*
    bilinc* .. kapalı|kapandı|kaybet*|gitti|bulan*|yerinde_değil|yok, bilinçsiz yat*, yere yığıl*
    yığıldı*, yığılıp, kendine gelmiyor, tepki vermiyor, tepkisiz yat*, uyandıramı*, uyanmıyor
    göz* karar*
    nöbet*|havale|sara_kriz*|epilepsi_kriz* .. geçir*, sara* .. tuttu, sara|epilepsi nöbet*
    ağzı* .. köpü*, kasılıyor|titriyor & yerde|gözleri, yerde .. uyandım|kendime_geldim|gözümü_açtım
    yerde .. yatıyor & cevap|ses|hareket*|nefes|kalkmıyor|yardım*, şuur* .. kapalı|kaybet*|kapandı
    dilimi|dilini ısır* & uyandım|yerde|fayans*|hatırlamı*|altıma, gözlerini|gözünü açmıyor
    bilinc*|şuur* .. kaybed*
    gözleri arkaya|geriye kay*|gitti`,
  bleeding: `
    kan ~ öksür*|tükür*|@vomiting|balgam*, kanlı balgam*|öksür*|kus*, ağzı* kan gel*
    kan|kanama*|kanıyor .. durmuyor|durmadı|durduramı*|dinmiyor|kesilmiyor, öksür* ... kan
    bebe* .. oynamıyor|kıpırdamıyor|tekmelemiyor|hissetmiyorum & hamile*|haftalık|karnım*
    kan kaybe*, dışkı* .. siyah|simsiyah|kanlı, @vomiting & telve*, her yer kan, kan içinde*|gölü*`,
  pregnancy: `
    suyum geldi|geliyor|boşaldı, @pregnant & kan|kanama*|sancı*|kramp*|sıvı_gel*|hareket_etmiyor
    @pregnant & bulanık|ışık_çak*|şiddetli_baş`,
  allergy: `
    boğaz*|dilim|dili|dudak*|dudağı*|yüzüm|yüzü .. şiş*, boğaz* .. kapan*|daral*|tıkan*, anafila*
    alerjik şok*|reaksiyon*, yutkunamıyor*, yüzüm|yüzü|dudak*|dilim .. balon|davul gibi|ol*
    derim|cildim .. soyul*|su_topla* & kabarcık*|döküntü*|ateş*, adrenalin iğne*|kalem*`,
  poisoning: `
    @dependant ... @nicotine|@pills .. @swallowed, @nicotine .. @dependant .. @swallowed|içmiş
    @dependant .. ağzı* .. @nicotine
    içti|içmiş|içtiğ*|yuttu|yutmuş|yalamış|@poisoned & @dependant & @liquid|izmarit*
    @liquid .. yuttum|içtim|yutmuşum|içmişim|içti|içmiş|yuttu, @liquid ~ gözüme|gözüne|boğazıma
    @liquid & dökül*|döktüm|bulaş*|ağzıma & @poisoned, zehirlendi*, zehirlenme*
    zehirleniyor, zehirleniyorum, zehir danışma*, @liquid ... yuttum, @liquid & göz_damlası*
    @dependant ... @nicotine|@pills ... şeker san*
    @dependant ... @liquid ... eline|yüzüne|üstüne|cildine|üzerine
    @dependant .. bandı* .. yapıştır*, bant*|bandı* .. @dependant .. yapış*
    @dependant ... küllü* .. içmiş|içti|yemiş|yedi
    nikotin_poşet*|snus* .. yuttum|yutmuşum`,
  overdose: `
    aşırı|yüksek doz*
    kutu|avuç|sürü|fazla|bütün|tüm|#many|sekiz|dokuz|on|yirmi|otuz|kırk|elli .. @pills .. @took
    @pills hepsini|tamamını|fazla|avuç|#many .. @took
    iki|üç|dört|birkaç|fazla|2|3|4|5 .. bant*|bandı* & @poisoned|titri*
    fazla|aşırı|kutu|#many|üst_üste|durmadan .. nikotin*|sakız*|snus|puff* & @poisoned
    bant*|bandı* & içtim & @vomiting|çarpıntı*|soğuk_ter*
    #|üç|dört|beş|altı|çift .. @pills .. içtim|yuttum|aldım|içmiş* & yanlışlıkla|kazara|birden|aynı_anda
    @nicotine|@pills .. fazla kaçır*|kullandım|aldım & @poisoned`,
  fumes: `
    @poisoned|baş*_ağrı*|başım_çatl*|başım_zonk* & @hookah|karbonmonoksit*|monoksit*
    kafam_patlıyor|başım_patlıyor|ayakta_duramı*|kötü_oldu*|fena_oldu*|titri*|uyku_bas* & @hookah
    sandalyeden|yere|koltuktan düş* & @hookah
    yürüyemiyor*|kalkamıyor*|düşünemiyor*|göremiyor* & @hookah & sonra|saat*|içti*
    karbonmonoksit|monoksit alarm*|dedektör*`,
  injury: `
    batarya*|pil*|sigara*|cihaz*|vape*|puff* .. patladı|alev_aldı & yan*|kan*|elim*|yüzüm*
    dayanılmaz .. ağrı*, ağır|ciddi|derin yanık*, baldır*|bacağı* .. şiş* & sıcak|kızar*|ağrı*
    kafa*|başını|başımı çarp* & @vomiting|kanıyor|sersem*`,
  callForHelp: `
    ambulans*|112* .. çağır*|ara*|lazım|gerek*|gönder*, acile|hastaneye .. gitmeli*|gideyim|gitsem
    tıbbi yardım|müdahale, acil doktor`,
};

export const QUESTIONS = {
  before: `doğru mu`,
  after: `
    yapar|yapıyor|yapabilir|yol_aç*|neden_ol*|sebep_ol*|tetikler mi|mu, belirtileri ne*, efsane mi
    doğru mu, nasıl önlen*|anlaşıl*, yaygın`,
};

export const EXCUSES_BEFORE = `
  @longAgo, bir gün, ileride, ilerde, rüyamda, filmde, dizide
  günlerinde|zamanlarında|aylarında & @deceased`;
export const EXCUSES_AFTER = `risk*, diye okudum|duydum, vefat, nedir`;
