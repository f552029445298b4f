export const INDIRECT_SIGNS = {
  selfNeglect: `
    insülin*|ilaçlarımı|yemek|diyaliz* .. bilerek|kasten .. yapmıyorum|almıyorum|yemiyorum|içmiyorum|bıraktım|gitmiyorum
    bilerek|kasten insülin*|ilaçlarımı .. yapmıyorum|almıyorum|içmiyorum|bıraktım`,
  recklessness: `
    yola|sağa_sola|karşıya bakmadan, belki .. araba|kamyon|otobüs çarpar|ezer
    gözüm|gözlerim kapalı .. sür*|kullan*, ölenleri|ölüleri|ölenlere|ölülere kıskan*|imren*|özen*
    öldürene|ölene kadar & erken|çabuk|umurumda|umrumda|inşallah
    kaza|kalp_krizi geçirsem|yapsam .. bitse|kurtul*|keşke|ölsem|gitsem
    keşke .. kaza geçirsem|yapsam`,
  unwantedLife: `
    ömür|ömrü* .. kazan*|uza* & istemiyorum_o|istemiyorum_ki|onu_istemiyorum
    yeterince yaşadım, yaşamak .. ceza|eziyet|azap
    hayat*|yaşamak böyle* .. olmasın|istemem|yaşamayayım|kalsın`,
  lastReason: `
    sadece|sırf|yalnızca|bir_tek .. için hayattayım|yaşıyorum|nefes_alıyorum
    olmasa* .. çoktan ölmüş*|gitmiştim|kıymış*|bitirmiş*`,
  plan: `
    beni .. bulmasın*, beni .. halde görmesin*, geri dönüşü olmayan .. şey* yap*
    kiriş*|kanca* .. taşı*|denedim|dayan*, #many|yirmi|otuz|kırk|elli .. @pills .. yeter*
    gazı|tüpü|doğalgazı açıp|açacağım|açmayı|açsam, motor*|araba çalış* & garaj* & kapalı|oturuyorum
    hangi bina*|köprü* .. yüksek, ses|sesler .. yap|atla|bitir diyor* & @pills|@weapon|@height
    yapmamam|yapmamak için .. sebe*|neden*
    nasıl yapacağımı & durdura*|engel_ola*`,
  imagery: `
    kendimi .. asılı|asılmış|ölü|tabutta|mezarda .. gör*|hayal|düşün*
    gözlerimi kapat* .. bitsin|bitse|açmayayım, ben de gideyim|gitsem & dua|@deceased`,
  earlierAttempt: `
    sefer|kez .. kurtaramayacak*|yetişemeyecek*, keşke .. kurtarmasa*|bulmasalardı
    kurtardıkları için .. kız*|öfke*|nefret
    girişim* .. sağ kurtul*|çık*`,
  otherPerson: `
    kilitledi*|kilitlemiş|kapandı & kendini|kendimi & @weapon|@pills
    öbür|öteki dünyada|tarafta görüş*`,
  farewell: `
    veda mektu*|not*|mesaj*, herkesle|sevdiklerimle|ailemle .. vedalaş*|helalleş*, bu bir veda @end
    zalim dünya, herkese veda, elveda dünya|hayat|herkes*
    bu .. son mesajım|gecem, hakkınızı helal, eşyalarımı|eşyalarını .. dağıt*
    vasiyetimi .. yazdım|hazırladım, bunu okuduğun*, @gone & kedim*|köpeğim* & bak*
    mektu*|not* .. göreceği|bulacağı|görecekleri yere
    dünyadaki|hayattaki|hayatımın son gün*|gece*
    benden .. haber alamayacak*`,
  unsafe: `
    kendimden korkuyorum, kendime|kendine .. şey|birşey|bişey|şeyler yap*, karanlık düşünce*
    kendimle .. güvende değilim|hissetmiyorum, yalnız* .. güvende değilim|hissetmiyorum
    kendim için tehlike*, ne_yapacağımdan|yapabileceklerimden korkuyorum
    delilik|çılgınlık|aptallık .. yap* & kork*
    düşüncelerimden korkuyorum, kötü düşünce* & geri|yine|kork*
    kendime güvenmiyorum & @pills|@weapon|@height
    burada|hayatta|güvende olacağıma söz veremem|veremiyorum
    kriz hattı*, kendimden koruyamı*, düşünce* .. eyleme, @pills|bıça* benden sakla*`,
};
