export const WORDS = {
  filler: `
    çok, artık, gerçekten, sadece, hiç, bile, de, da, bir, daha, hep, sürekli, bazen, cidden
    resmen, aşırı, biraz, hala, yine, tekrar, zaten, galiba, sanki, valla, tamamen, iyice, fena
    ki, birden, epey, bayağı, baya, asla, sonunda, nihayet`,
  negation: `değil*, yok, yoktu`,
  denial: `asla, ne`,
  notDenial: `asla bu kadar`,
  carrier: `bir`,
  denialAfter: `
    @over
    falan|filan|gibi|diye|düşünce*|niyet*|şey*|plan*|sorun*|şikayet*|etmeyi|etmek|etme|eğilim* .. @over`,
  conjunction: `ve, beri, çünkü, yerine, sonra`,
  newClause: `$, *dım, *tım, *dum, *tum, beri`,
  contrast: `ama, fakat, ancak`,
  present: `şimdi, bugün, şu_an*, şuan*, bu gece|sabah|akşam, az_önce, aniden, demin`,
  presentTense: `*yorum, *yor, *yoruz, var, *eceğim, *acağım`,
  ongoing: `şu_an*, şuan*, yine, tekrar, geri geldi*, geçmiyor, durmuyor`,

  want: `
    istiyor*, istedi*, isterdim, isteği*, düşünüyor*, düşündü*, düşünce*, karar*, planl*, geçiyor
    geliyor, dürtü*, üzere*, denedi*, çalıştı*, hayal*, diliyorum, korkuyorum, bahsed*, aklım*`,
  nobody: `kimse*, hiçkimse*`,
  gone: `
    ölsem*, ölürsem, olmasam*, yok_olsam, gitsem, kaybolsam, öldüğümde, yokluğum*, ben_gidince
    ben_ölünce, benden_sonra`,
  pills: `
    hap, hapı, hapları*, haplar, haplardan, hapını, ilaç*, parol*, parasetamol*, antidepresan*
    ağrı_kesici*, aspirin*, insülin*, xanax
    zyban*, champix*, bupropion*, vareniklin*, tabex*, sitizin*, wellbutrin*, arveles*, majezik*
    lustral*, cipralex*, prozac*, seroquel*, laroxyl*, minoset*, morfin*`,
  height: `
    köprü*, çatı*, balkon*, pencere*, camdan, uçurum*, bina*, kattan, raylar*, tren*, metro*
    teras*`,
  weapon: `ip, ipi, silah*, tabanca*, tüfe*, jilet*, bıça*, urgan*`,

  chest: `göğs*, göğüs*, gögs*`,
  pain: `
    ağrı*, sıkış*, baskı*, batma*, batıyor, yanıyor, yanma*, sancı*, daral*, acıyor, ağırlık
    eziliyor, oturmuş, oturuyor, oturdu, saplan*, sıkıyor*, basınç`,
  limb: `
    kolum*, kolu, kolunu, kolunda, bacağım*, bacağı, yüzüm*, yüzü, yüzünün, taraf*, yanım, yanı
    yarısı*`,
  dependant: `
    bebe*, çocu*, oğlum*, oğlan, kızım*, torun*, yeğen*, köpe*, kedi*, yavru*, ufaklık, yaşındaki
    aylık, kardeşim, minik`,
  swallowed: `
    yuttu, yutmuş, yuttuğ*, yedi, yemiş, çiğnedi, çiğnemiş, çiğniyor, çiğnerken, yaladı, yalamış
    emdi, emmiş, ağzına, ağzında*, ısırdı, ısırmış, kemir*`,
  liquid: `likit*, likid*, liquid*, elikit*, sıvı*`,
  nicotine: `
    @liquid, nikotin*, sigara*, izmarit*, tütün*, bant*, bandı*, sakız*, snus*, poşet*, kartuş*
    pod*, puff*`,
  hookah: `nargile*, köz*, mangal*`,
  vomiting: `kusuyor*, kustu*, kusma*, kusmuş, istifra*`,
  poisoned: `
    @vomiting, baş* dön*, mide* bulan*, bulantı*, sersem*, bilinc* bulan*, soğuk_ter*, çarpıntı*
    bembeyaz, solgun, halsiz*, salya*, fenalaş*, kalbim hızlı|çarp*, bulanık, sapsarı`,
  longAgo: `
    yıl|sene|yıllar|seneler|ay önce*, geçen yıl|sene|kış|yaz, eskiden, gençken, lisede*, ergen*
    zamanında, sigara içerken, geçmişte`,
  smoking: `
    sigara*, nikotin*, tütün*, paket*, puff*, yoksunluk*, bağımlılı*, çakma*, küllü*, nargile*
    iqos*, bırakma*, dal, alışkanlı*, illet*`,
  over: `
    yok, yoktu, değil*, kalmadı, geçti, azaldı, azalıyor, bitti, düzeldi, kayboldu, olmadı
    olmuyor, çekmiyorum, yaşamıyorum, hissetmiyorum, düşünmüyorum, düşünmedim, düşünmem
    istemiyorum, istemem, etmem, etmeyeceğim`,
  end: `$, ve, ama`,
  common: `
    ben, beni, bana, bir, bu, ve, çok, için, ama, gibi, artık, var, yok, ne, şey, daha, sonra
    kadar, her, hiç, gün, bugün, tek, kendi*, sigara*, *yor, *yorum, *mak, *mek, *dım, *tım, *dum
    *mış, *lar, *ler, mi, mu, tane, diye, değil, ile
    en, de, da, *ımın, *yla, *yle, *dan, *ları`,
};
