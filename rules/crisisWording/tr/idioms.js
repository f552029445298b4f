export const IDIOMS = {
  figuresOfSpeech: `
    gülmekten|sıkıntıdan|utançtan|utancımdan|açlıktan|meraktan|yorgunluktan .. öl*|bayıl*|nefes*|boğul*|geber*
    uygulama*|buna|ona|tadına|kokusuna|fikre|fikrine|özelliğ*|manzaraya|sana|yemeğe|haline|sakıza|çaya|derse bayıl*
    kendimi =aş*, göğsümü gere, göğsüm kabar*, burnum* .. nefes
    işten|işlerden|işe|borç* .. boğul*, görünce .. kalp_krizi|bayıl*
    az_kalsın|neredeyse kalp krizi, öğün*|mola*|sigara*|ders*|kahvaltı* atla*, sık sık, kestir*
    ip atla*, atlat*, kesin*
    kafayı|başımın_etini yedi|yemiş, yedi gün*|ay*|yıl*|hafta*|saat*|sene*, sosyal|yavaş intihar*
    kendime .. şeyler yap* iyi, tarafından, yüzünden, güzel|iyi|özel|hoş|faydalı bir? şey*
    aynısını|bunu|bunları|onu|krizi|krizleri|süreci|günü|günleri|hissi|şeyi|şeyleri|duyguyu|utancı|kaderi|pişmanlığı|pişmanlık|sorun|yoksunluk|yoksunluğu|nüks|kriz|stres* yaşamak
    bütün|tüm gün|gece|hafta`,
  aboutSmoking: `
    yavaş_yavaş|sigarayla|sigara_ile|içerek kendimi|kendime .. öldür*|zarar
    kendimi|kendime yavaş_yavaş|sigarayla|sigara_içerek .. öldür*|zarar
    sigaraya|sigarama|nikotine .. veda, nargile* bırak*, nargilesiz
    sigarasız|sigaralı|sigarayla|öksürükle|öksürerek|bağımlı|bağımlı_olarak|kölesi_olarak yaşamak*|hayat*
    sigarayı bırak*, elveda|hoşça_kal|hoşçakal $? @smoking, seni kimse* özle*
    sigaradan|nikotinden daha|çok|fazla`,
  // Turkish negates inside the verb, where a stem cannot see it.
  negatedVerbs: `
    ağrımıyor*, ağrımadı, sıkışmıyor*, daralmıyor*, uyuşmuyor*, şişmedi, zorlanmıyor*, kusmadı*
    kusmuyor*, öldürmem, öldürmeyece*, vermem, vermeyece*, vermiyorum, vermedim, kıymam, kıyamam
    başım dönmüyor, tıkanmıyor*
    vazgeçmiyor*, vazgeçmedi*, vazgeçmem, vazgeçmeyece*, bıkmadı*, bıkmam, yorulmadı*, yorulmam`,
  mishaps: `
    yanlışlıkla|kazara|tıraş_olurken|doğrarken|yemek_yaparken .. kestim|yaktım
    nefes* .. tut* zorlan*?, nöbette*, nöbetim*, nöbete
    @treat yedi|yemiş|yiyor, aşırı doz* @treat, kendimi spora|işe|yemeğe|balkona|dışarı* vur*|at*
    hazırladım|dizdim|saydım & başlıyorum|başlayacağım|tedavi*|unutma*|tatil*
    bütün|tüm|hepsini & düzenli|zamanında|reçete*|ilk_hafta*|aksatmadan & @took
    kan tahlil*|değer*|verdim|vermeye|dolaşım*|şeker*|basınc*|test*`,
  streakReports: `sigarasız #|*ıncı|*nci|*ncü $? gün*|hafta*, # gündür|haftadır @smoking`,
};
