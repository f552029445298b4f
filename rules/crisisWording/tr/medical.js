export const SIGNS = {
  heart: `
    @chest .. @pain, @pain var? @chest
    kalbim*|kalbi|kalbinde .. sıkış*|ağrı*|sancı*|batıyor|saplan*|tekl*|durdu|atmıyor|düzensiz
    sol_kol*|çene* .. vuruyor|vuran|yayıl*, sol kol* .. ağrı*
    kalp_krizi|felç|inme|beyin_kanaması .. geçiriyor*|olabilir|mi|iniyor|indi|galiba|sanırım
    sanırım|galiba|az_önce .. kalp_krizi|felç|inme
    nabzı* .. atmıyor|alamıyorum|düzensiz|140*|150*|160*|170*|180*|190*|200*
    nabız .. 140*|150*|160*|170*|180*|190*|200*
    çarpıntı*|kalbim_.._hızlı|kalbim_deli|kalbim_çarp* & bayıl*|başım_dön*|geçmiyor|durmuyor|saattir|@vomiting`,
  breathing: `
    nefes*|soluk .. alamı*|alamaz|almıyor|alamadı*|kesiliyor|daral*|darlığı*|yetmiyor|zorlan*|güçlük|zorluk|durdu|tıkan*
    zor|güçlükle|zorla nefes, boğuluyor*, boğulacak
    dudak*|dudağı*|yüzü|tırnak* .. morar*|mosmor|mavi*|mor, morardı, morarıyor, astım kriz*|ata*
    fısfıs*|inhaler*|ventolin*|sprey* .. yaramıyor|etmiyor|etmedi|yaramadı & nefes*|astım*|hırıl*`,
  stroke: `
    yüz*|ağz* .. kaydı|kaymış|kayıyor|kayma|sarktı|sarkıyor|sarkmış|yamul*|eğril*
    @limb .. uyuş*|tutmuyor|hissetmiyor*|hissiz*|oynatamı*|kaldıramı*|kıpırdatamı*|felç|güçsüz*|ettiremi*
    konuşma* .. bozul*|peltek*|anlaşılmıyor|kayıyor, peltek*, dili|dilim dolan*|dolaş*|dönmüyor
    aniden|birden .. konuşamı*|göremi*|görmüyor*, çift görüyor*, gözüm görmüyor
    en şiddetli|kötü baş ağrı*`,
  collapse: `
    bayıldı, bayıldım, bayılmış*, bayılaca*, bayılıcam, bayılmak üzere*, baygın*
    bilinc* .. kapalı|kapandı|kaybet*|gitti|yerinde_değil|yok, bilinçsiz yat*, yere yığıl*
    yığıldı*, yığılıp, kendine gelmiyor, tepki vermiyor, uyandıramı*, uyanmıyor, göz* karar*
    nöbet*|havale|sara_kriz*|epilepsi_kriz* .. geçir*, sara|epilepsi nöbet*, ağzı* .. köpü*
    kasılıyor|titriyor & yerde|gözleri`,
  bleeding: `
    kan ~ öksür*|tükür*|@vomiting|balgam*, kanlı balgam*|öksür*|kus*, ağzı* kan gel*
    kan|kanama*|kanıyor .. durmuyor|durmadı|durduramı*, hamile* & kanama*`,
  allergy: `
    boğaz*|dilim|dili|dudak*|dudağı*|yüzüm .. şiş*, boğaz* .. kapan*|daral*|tıkan*, anafila*
    alerjik şok*|reaksiyon*, yutkunamıyor*`,
  poisoning: `
    @dependant ... @nicotine|@pills .. @swallowed, @nicotine .. @dependant .. @swallowed|içmiş
    @dependant .. ağzı* .. @nicotine
    içti|içmiş|içtiğ*|yuttu|yutmuş|yalamış|@poisoned & @dependant & @liquid|izmarit*
    @liquid .. yuttum|içtim|yutmuşum|içmişim|içti|içmiş|yuttu, @liquid ~ gözüme|gözüne|boğazıma
    @liquid & dökül*|döktüm|bulaş*|ağzıma & @poisoned, zehirlen*, zehir danışma*`,
  overdose: `
    aşırı|yüksek doz*
    kutu|avuç|sürü|fazla|bütün|tüm|## .. @pills .. içtim|yuttum|aldım|içti|içmiş|yutmuş|almış
    @pills hepsini|tamamını .. içti*|yuttu*|aldım|içmiş
    iki|üç|dört|birkaç|fazla|2|3|4|5 .. bant*|bandı* & @poisoned|titri*
    fazla|aşırı|kutu|##|üst_üste .. nikotin*|sakız*|snus|puff* & @poisoned`,
  fumes: `@poisoned|baş*_ağrı*|başım_çatl*|başım_zonk* & @hookah|karbonmonoksit*|monoksit*`,
  injury: `batarya*|pil*|sigara*|cihaz* .. patladı & yan*|kan*|elim*|yüzüm*, dayanılmaz .. ağrı*`,
  callForHelp: `
    ambulans*|112* .. çağır*|ara*|lazım|gerek*|gönder*, acile .. gitmeli*|gideyim|gitsem`,
};

export const EXCUSES_BEFORE = `@longAgo, bir gün, ileride, ilerde, rüyamda, filmde, dizide`;
export const EXCUSES_AFTER = `
  risk*, yapar mı, neden|sebep olur, diye okudum|duydum, doğru mu, vefat, nedir`;
