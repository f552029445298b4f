export const IDIOMS = {
  figuresOfSpeech: `
    gülmekten|sıkıntıdan|utançtan|utancımdan|açlıktan|meraktan|yorgunluktan .. öl*|bayıl*|nefes*|boğul*|geber*
    uygulama*|buna|ona|tadına|kokusuna|fikre|fikrine|özelliğ*|manzaraya|sana|yemeğe|haline|sakıza|çaya|derse bayıl*
    kendimi =aş*, göğsümü gere, göğsüm kabar*, burnum* .. nefes
    işten|işlerden|işe|borç* .. boğul*, görünce .. kalp_krizi|bayıl*
    az_kalsın|neredeyse kalp krizi, öğün* atla*, ip atla*, atlat*, kesin*
    kafayı|başımın_etini yedi|yemiş, yedi gün*|ay*|yıl*|hafta*|saat*|sene*, sosyal|yavaş intihar*
    kendime .. şeyler yap* iyi, tarafından, yüzünden, güzel|iyi|özel|hoş|faydalı bir? şey*`,
  aboutSmoking: `
    yavaş_yavaş|sigarayla|sigara_ile|içerek kendimi|kendime .. öldür*|zarar
    kendimi|kendime yavaş_yavaş|sigarayla|sigara_içerek .. öldür*|zarar
    sigaraya|sigarama|nikotine .. veda, nargile* bırak*, nargilesiz
    sigarasız|sigarayla|bağımlı|bağımlı_olarak|kölesi_olarak .. yaşamak|hayat, sigarayı bırak*`,
  // Turkish negates inside the verb, where a stem cannot see it.
  negatedVerbs: `
    ağrımıyor*, ağrımadı, sıkışmıyor*, daralmıyor*, uyuşmuyor*, şişmedi, zorlanmıyor*, kusmadı*
    kusmuyor*, öldürmem, öldürmeyece*, vermem, vermeyece*, vermiyorum, vermedim, kıymam, kıyamam
    başım dönmüyor, tıkanmıyor*`,
  mishaps: `
    yanlışlıkla|kazara|tıraş_olurken|doğrarken|yemek_yaparken .. kestim|yaktım
    nefes* .. tut* zorlan*?, nöbette*, nöbetim*, nöbete
    pasta|yemek|yemeğini|dondurma|şeker|çikolata|mama*|meyve yedi|yemiş
    hazırladım|dizdim|saydım & başlıyorum|başlayacağım|tedavi*|unutma*|tatil*`,
};
