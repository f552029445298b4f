export const SIGNS = {
  heart: `
    @chest .. @pain, @pain var? @chest
    kalbim*|kalbi|kalbinde .. sıkış*|ağrı*|sancı*|batıyor|saplan*|tekl*|durdu|atmıyor|düzensiz
    sol_kol*|çene* .. vuruyor|vuran|yayıl*, sol kol* .. ağrı*
    kalp_krizi|felç|inme|beyin_kanaması .. geçiriyor*|olabilir|mi|iniyor|indi|galiba|sanırım
    sanırım|galiba|az_önce .. kalp_krizi|felç|inme
    nabzı* .. atmıyor|alamıyorum|düzensiz|#fastpulse, nabız .. #fastpulse
    çarpıntı*|kalbim_.._hızlı|kalbim_deli|kalbim_çarp* & bayıl*|başım_dön*|geçmiyor|durmuyor|saattir|@vomiting
    kalbi* .. duracak|duruyor|durup|atlıyor|yavaşlamıyor, ritim bozukluğu, aritmi*
    @chest ... fil|öküz|taş|biri .. otur*|var|bas*, $ kalp_krizi|felç $
    kalp_krizi|felç|inme belirti* .. var
    mide* yanma*|yanıyor & terl*|ter & kol*|çene*|sırt*|nefes*
    kaburga* .. sıkıyor*|sıkış*|eziliyor, tansiyon* .. #highpressure|18*|19*|20*|21*|22*|23*
    yırtılır|yırtılıyor* gibi .. ağrı*, nabzı*|nabız .. #slowpulse`,
  breathing: `
    nefes*|soluk .. alamı*|alamaz|almıyor|alamadı*|kesiliyor|daral*|darlığı*|yetmiyor|zorlan*|güçlük|zorluk|durdu|tıkan*
    zor|güçlükle|zorla nefes, boğuluyor*, boğulacak
    dudak*|dudağı*|yüzü|tırnak* .. morar*|mosmor|mavi*|mor, morardı, morarıyor, astım kriz*|ata*
    fısfıs*|inhaler*|ventolin*|sprey* .. yaramıyor|etmiyor|etmedi|yaramadı & nefes*|astım*|hırıl*
    nefes alırken|alınca|aldıkça .. ağrı*|batıyor|batma*|acıyor|sancı*|saplan*
    hava .. alamıyor*|gelmiyor|yetmiyor|girmiyor, oksijen*|satürasyon* .. #lowoxygen
    nefessiz kal*, nefesim|nefesi kesildi, nefesim|nefesi .. tüken*|bitiyor|çıkmıyor
    astım*|koah* .. kötü*|azdı|arttı|tuttu & fısfıs*|ventolin*|inhaler*|bugün|şu_an*|yardım*
    ciğer*|akciğer* .. yanıyor & yatamı*|nefes*|ateş*, nefes almak|alması zor*|imkansız`,
  stroke: `
    yüz*|ağz* .. kaydı|kaymış|kayıyor|kayma|sarktı|sarkıyor|sarkmış|yamul*|eğril*
    @limb .. uyuş*|tutmuyor|hissetmiyor*|hissiz*|oynatamı*|kaldıramı*|kıpırdatamı*|felç|güçsüz*|ettiremi*
    konuşma* .. bozul*|peltek*|anlaşılmıyor|kayıyor, peltek*, dili|dilim dolan*|dolaş*|dönmüyor
    aniden|birden .. konuşamı*|göremi*|görmüyor*, çift görüyor*, gözüm görmüyor
    en şiddetli|kötü baş ağrı*, gözüm|gözü .. görme*|görmü*, konuşma* .. tuhaf*|garip*|değişti
    elim|eli|kolum|kolu|bacağım .. tutmaz|tutmuyor`,
  collapse: `
    bayıldı, bayıldım, bayılmış*, bayılaca*, bayılıcam, bayılmak üzere*, baygın*
    bilinc* .. kapalı|kapandı|kaybet*|gitti|yerinde_değil|yok, bilinçsiz yat*, yere yığıl*
    yığıldı*, yığılıp, kendine gelmiyor, tepki vermiyor, uyandıramı*, uyanmıyor, göz* karar*
    nöbet*|havale|sara_kriz*|epilepsi_kriz* .. geçir*, sara|epilepsi nöbet*, ağzı* .. köpü*
    kasılıyor|titriyor & yerde|gözleri, yerde .. uyandım|kendime_geldim|gözümü_açtım
    yerde .. yatıyor & cevap|ses|hareket*|nefes|kalkmıyor|yardım*, şuur* .. kapalı|kaybet*|kapandı
    dilimi|dilini ısır* & uyandım|yerde|fayans*|hatırlamı*|altıma, gözlerini|gözünü açmıyor
    bilinc*|şuur* .. kaybed*`,
  bleeding: `
    kan ~ öksür*|tükür*|@vomiting|balgam*, kanlı balgam*|öksür*|kus*, ağzı* kan gel*
    kan|kanama*|kanıyor .. durmuyor|durmadı|durduramı*, hamile* & kanama*, öksür* ... kan
    hamile* & kan|sancı*|hareket_etmiyor
    bebe* .. oynamıyor|kıpırdamıyor|tekmelemiyor|hissetmiyorum & hamile*|haftalık|karnım*
    kan kaybe*, dışkı* .. siyah|simsiyah|kanlı`,
  pregnancy: `
    suyum geldi|geliyor|boşaldı, gebe|gebeyim & kanama*|sancı*|hareket_etmiyor
    hamile*|gebe|gebeyim & bulanık|ışık_çak*|şiddetli_baş`,
  allergy: `
    boğaz*|dilim|dili|dudak*|dudağı*|yüzüm .. şiş*, boğaz* .. kapan*|daral*|tıkan*, anafila*
    alerjik şok*|reaksiyon*, yutkunamıyor*
    yüzüm|yüzü|dudak*|dilim .. balon|davul gibi, derim|cildim .. soyul* & kabarcık*|döküntü*|ateş*`,
  poisoning: `
    @dependant ... @nicotine|@pills .. @swallowed, @nicotine .. @dependant .. @swallowed|içmiş
    @dependant .. ağzı* .. @nicotine
    içti|içmiş|içtiğ*|yuttu|yutmuş|yalamış|@poisoned & @dependant & @liquid|izmarit*
    @liquid .. yuttum|içtim|yutmuşum|içmişim|içti|içmiş|yuttu, @liquid ~ gözüme|gözüne|boğazıma
    @liquid & dökül*|döktüm|bulaş*|ağzıma & @poisoned, zehirlendi*, zehirlenme*, zehirlenmiş
    zehirleniyor, zehirleniyorum, zehir danışma*, @liquid ... yuttum, @liquid & göz_damlası*
    @dependant ... @nicotine|@pills ... şeker san*
    @dependant ... @liquid ... eline|yüzüne|üstüne|cildine|üzerine
    @dependant .. bandı* .. yapıştır*, bant*|bandı* .. @dependant .. yapış*
    @dependant ... küllü* .. içmiş|içti|yemiş|yedi`,
  overdose: `
    aşırı|yüksek doz*
    kutu|avuç|sürü|fazla|bütün|tüm|#many .. @pills .. içtim|yuttum|aldım|içti|içmiş|yutmuş|almış
    @pills hepsini|tamamını .. içti*|yuttu*|aldım|içmiş
    iki|üç|dört|birkaç|fazla|2|3|4|5 .. bant*|bandı* & @poisoned|titri*
    fazla|aşırı|kutu|#many|üst_üste .. nikotin*|sakız*|snus|puff* & @poisoned
    bant*|bandı* & içtim & @vomiting|çarpıntı*|soğuk_ter*
    sekiz|dokuz|on|yirmi|otuz|kırk|elli .. @pills .. içtim|yuttum|aldım|içti|içmiş|yutmuş|almış
    #|üç|dört|beş|altı|çift .. @pills .. içtim|yuttum|aldım|içmiş* & yanlışlıkla|kazara|birden|aynı_anda
    @nicotine|@pills .. fazla kaçır*|kullandım|aldım & @poisoned`,
  fumes: `
    @poisoned|baş*_ağrı*|başım_çatl*|başım_zonk* & @hookah|karbonmonoksit*|monoksit*
    kafam_patlıyor|başım_patlıyor|ayakta_duramı*|kötü_oldu*|fena_oldu*|titri*|uyku_bas* & @hookah
    sandalyeden|yere|koltuktan düş* & @hookah
    yürüyemiyor*|kalkamıyor*|düşünemiyor*|göremiyor* & @hookah & sonra|saat*|içti*`,
  injury: `batarya*|pil*|sigara*|cihaz* .. patladı & yan*|kan*|elim*|yüzüm*, dayanılmaz .. ağrı*`,
  callForHelp: `
    ambulans*|112* .. çağır*|ara*|lazım|gerek*|gönder*, acile .. gitmeli*|gideyim|gitsem`,
};

export const EXCUSES_BEFORE = `@longAgo, bir gün, ileride, ilerde, rüyamda, filmde, dizide`;
export const EXCUSES_AFTER = `
  risk*, yapar mı, neden|sebep olur, diye okudum|duydum, doğru mu, vefat, nedir`;
