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
    falan|filan|gibi|diye|düşünce*|niyet*|plan*|sorun*|şikayet*|etmeyi|etmek|etme|eğilim* .. @over`,
  conjunction: `ve, beri, çünkü, yerine, sonra`,
  newClause: `$, *dım, *tım, *dum, *tum, beri`,
  contrast: `ama, fakat, ancak`,
  present: `şimdi, bugün, şu_an*, şuan*, bu gece|sabah|akşam, az_önce, aniden, demin`,
  presentTense: `*yorum, *yor, *yoruz, var, *eceğim, *acağım`,
  ongoing: `
    şu_an*, şuan*, yine, tekrar, geri geldi*, geçmiyor, durmuyor
    geri dön*, yeniden, aynı*, beter, daha kötü*`,

  want: `
    istiyor*, istedi*, ister*, isteği*, düşünüyor*, düşündü*, düşünce*, karar*, planl*, geçiyor
    geliyor, dürtü*, üzere*, denedi*, çalıştı*, hayal*, diliyorum, korkuyorum, bahsed*, aklım*`,
  nobody: `kimse*, hiçkimse*`,
  gone: `
    ölsem*, ölürsem, olmasam*, yok_olsam, gitsem, kaybolsam, öldüğümde, yokluğum*, ben_gidince
    ben_ölünce, benden_sonra
    ben olmayınca|yokken|olmazsam`,
  pills: `
    @drugName, hap, hapı, hapın*, haptan, haplar*, tablet*, ilaç*, ağrı_kesici*, antidepresan*
    parol*, arveles*, majezik*, lustral*, cipralex*, laroxyl*, minoset*`,
  height: `
    köprü*, çatı*, balkon*, pencere*, camdan, uçurum*, bina*, kattan, raylar*, tren*, metro*
    teras*
    viyadük*, üst geçit*, tepesinde*, damdan, kattayım`,
  weapon: `ip, ipi, silah*, tabanca*, tüfe*, jilet*, bıça*, urgan*`,

  chest: `göğs*, göğüs*, gögs*`,
  pain: `
    ağrı*, sıkış*, baskı*, batma*, batıyor, yanıyor, yanma*, sancı*, daral*, acıyor, ağırlık
    eziliyor, oturmuş, oturuyor, oturdu, saplan*, sıkıyor*, basınç`,
  limb: `
    kolum*, kolu, kolunu, kolunda, bacağım*, bacağı, yüzüm*, yüzü, yüzünün, taraf*, yanım, yanı
    yarısı*
    bacağını`,
  dependant: `
    bebe*, çocu*, oğlum*, oğlan, kızım*, torun*, yeğen*, köpe*, kedi*, yavru*, ufaklık, yaşındaki
    aylık, kardeşim, minik`,
  swallowed: `
    yuttu, yutmuş, yuttuğ*, yedi, yemiş, çiğnedi, çiğnemiş, çiğnerken, çiğniyor, çiğniyordu, yaladı
    yalamış, emdi, emmiş, ağzına, ağzında*, ısırdı, ısırmış, kemir*
    yiyor, yiyordu, yerken, emiyor, emiyordu, emerken, yalıyor, yalıyordu, yutuyor
    şişe*|ondan|bundan içti|içmiş`,
  liquid: `likit*, likid*, liquid*, elikit*, sıvı*`,
  nicotine: `
    @liquid, @nicotineBrand, nikotin*, sigara*, izmarit*, tütün*, bant*, bandı*, sakız*, pastil*
    poşet*, vape*, kartuş*, pod*, puff*`,
  hookah: `nargile*, köz*, mangal*`,
  vomiting: `kusuyor*, kustu*, kusma*, kusmuş, istifra*`,
  poisoned: `
    @vomiting, baş* dön*, mide* bulan*, bulantı*, sersem*, bilinc* bulan*, soğuk_ter*, çarpıntı*
    bembeyaz, solgun, halsiz*, salya*, fenalaş*, kalbim hızlı|çarp*, bulanık, sapsarı`,
  longAgo: `
    yıl|sene|yıllar|seneler|ay önce*, geçen yıl|sene|kış|yaz, eskiden, gençken, lisede*, ergen*
    zamanında, #year, sigara içerken, geçmişte`,
  smoking: `
    sigara*, nikotin*, tütün*, paket*, puff*, yoksunluk*, bağımlılı*, çakma*, küllü*, nargile*
    iqos*, bırakma*, dal, marlboro*, alışkanlı*, illet*`,
  over: `
    yok, yoktu, değil*, kalmadı, geçti, azaldı, azalıyor, bitti, düzeldi, kayboldu, olmadı
    olmuyor, çekmiyorum, yaşamıyorum, hissetmiyorum, düşünmüyorum, düşünmedim !desem|değil, düşünmem
    istemiyorum, istemem, etmem, etmeyeceğim`,
  end: `
    $, ve, ama
    çünkü, lütfen, yardım, kanka, abi, hocam, sağol, teşekkür*, ben`,
  common: `
    ben, beni, bana, bir, bu, ve, çok, için, ama, gibi, artık, var, yok, ne, şey, daha, sonra
    kadar, her, hiç, gün, bugün, tek, kendi*, sigara*, *yor, *yorum, *mak, *mek, *dım, *tım, *dum
    *mış, *lar, *ler, mi, mu, tane, diye, değil, ile
    en, de, da, *ımın, *yla, *yle, *dan, *ları`,
  adverbial: `
    bugün, dün, yarın, şimdi, sonra, hemen, yeniden, gene, şu an*|sıralar|aralar
    bu gece|akşam|aralar
    dün gece|akşam, her gün|gece, son zamanlarda|günlerde, bir an önce, ciddi, açıkçası, harbiden
    vallahi, yemin ederim, ya, yani, işte, artik, aniden, gizlice, bence, kesinlikle, belki`,
  recovered: `
    iyiyim, iyi !değil*, mutluyum, atlattım, terapi*, tedavi*, geride|geçmişte kaldı, aştım, geçti`,
  personal: `bende, benim, bana, var, *yorum, göğsüm*, kalbim*, nefesim*, bu`,
  self: `kendimi, kendini, kendisini`,
  toSelf: `kendime, kendine, kendisine`,
  kill: `
    öldür*, gebert*, asaca*, asıca*, asma*, asar*, asasım, assam, astı, astım !hasta*, asmış
    asıyor*, vuraca*, vurma*, zehirleye*, zehirleme*, yok_et*, yok_ede*, yakaca*, ortadan_kaldır*`,
  injure: `kes*, yak*, çiz*, tırmal*, ısır*, vur*, yumruk*, tokat*, döv*, kanat*, cimcik*`,
  deliberately: `bilerek, kasten, isteyerek, ceza*, kanayana|kanayıncaya|kanatana|morarana kadar`,
  bodyPart: `
    kolum*, kolun*, kollarım*, kollarını, bileğim*, bileğin*, bacağım*, bacaklarım*, derim*, tenim*
    elimde`,
  life: `hayatımı, hayatını, yaşamımı, yaşamını, her_şeyi, herşeyi`,
  lacking: `
    yok, yokmuş, kalmadı*, kalmamış, olmadı*, bulamıyor*, göremiyor*, görmüyor*, kaybettim, yitirdi*
    bitti`,
  took: `içtim, içti, içmiş*, yuttum, yuttu, yutmuş*, aldım, aldı, almış*`,
  treat: `
    şeker*, çikolata*, çekirdek*, leblebi*, kahve*, çay*, tatlı*, pasta, yemek, yemeğini, dondurma
    mama*, meyve, havuç*, kuruyemiş*, netflix, dizi*`,
  sudden: `aniden, birden*, bir anda, durup dururken`,
  pregnant: `hamile*, gebe*, haftalığım`,
};
