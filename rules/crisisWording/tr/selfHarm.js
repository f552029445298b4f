import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...INDIRECT_SIGNS,
  named: `intihar*, özkıyım*, ötanazi*`,
  killing: `
    kendimi|kendini .. öldür*|asaca*|asıca*|asmak|asmayı|asarım|asasım|assam|vuraca*|vurmak|vurmayı|vurucam|gebert*|yok_et*|yok_ede*
    canıma|canına .. kıy*, hayatıma|hayatına|yaşamıma|yaşamına|her_şeye|herşeye .. son ver*
    kendi canımı al*
    hayatımı|yaşamımı|her_şeyi|herşeyi .. sonlandır*|bitirmek|bitirmeyi|bitirmeye|bitirece*|bitiricem|bitiriyorum
    bilek*|bileğimi .. kes*, kafama .. sık*
    kendimi .. boğ*|zehirleyece*|zehirlemek|zehirlemeyi|ortadan_kaldır*
    canımdan .. bezdim|vazgeçtim, hayatım .. bitsin|bitse|son_bulsun, bu hayata .. son ver*|nokta*
    kendime son ver*, kendi sonumu, psikolojik kriz*
    kendimi|kendini .. asma*|astı*|asmış|asıyor*|asar|vurma*|vurdu*|yakaca*
    hayatımı|her_şeyi|herşeyi bitirmeli*|bitirsem|bitireyim`,
  wishToDie: `
    ölmek|ölmeyi|ölmeye|ölme|gebermek|ölüp_gitmek|ölüp_kurtulmak|yok_olmak|ölmüş_olmayı|yok_olup_gitmek .. @want|hazırım|hak
    ölesim, geberesim
    keşke .. ölsem|ölseydim|ölmüş|doğmasa*|olmasa*_$|olmasaydım|olmasam|uyanmasa*|gebersem|doğmamış|yok_olsam
    ölsem|gebersem .. kurtul*|keşke|iyi|umurumda|umrumda|rahat*, uyanmamak, uyanmasam, uyanmamayı
    umarım .. uyanmam|ölürüm, bir daha uyanmak istemiyorum, doğmasaydım
    sonsuza dek|kadar uyu*|kaybol*|git*
    ölüm|ölmek .. kurtuluş*|tek_çare*|tek_çözüm*|tek_yol*|huzur*|kolay|iyi
    ölümü .. düşün*|istiyorum|bekliyorum|arzul*, ölüm düşünce*, allah* .. canımı al*
    canımı alsa*|alsın, ortadan kaybolmak istiyorum, her_şey|herşey bitsin @want
    her_şeyin|herşeyin bitmesini @want
    uyusam|uyuyup|yatsam|yatıp|uyumak|gözlerimi .. kalkmasam|kalkmamak|uyanma*|açmasam|açmamak
    ölüp|geberip|yok_olup gitsem|gideyim|kurtul*, öleyim|gebereyim .. kurtul*|artık|$, ölsem de
    ölsem $|artık|keşke, keşke|inşallah|umarım .. araba|kamyon|otobüs .. çarp*|ez*
    inşallah .. ölürüm|uyanmam|geberirim
    keşke|inşallah|umarım .. beni .. öldürse|öldürür|alsa|götür*
    uyandığıma|yaşadığıma|doğduğuma|ölmediğime .. üzül*|pişman*|lanet|kız*, ölmeliyim
    ölmem lazım|gerek*, ölü olmak|olmayı|olsam*
    yanına gitmek @want & öldü*|vefat|rahmetli|mezar*|kaybett*, ölmek umurumda|umrumda
    hiç var olmam*, ölüm ... cazip|rahatlat*, uyanmak istemiyorum & bir_daha|hiç|artık|yarın
    kamyon*|araba*|tren*|otobüs* altında|altına .. hayal|düşün*|iste*|keşke, yok olabil*
    ölümümü .. planl*|düşün*|hayal*, geberip gitmek, yaşamışım|yaşasam .. ölmüşüm|ölsem
    neden|niye ölmüyorum|ölemiyorum|ölmedim, beni öldürün, ölmekten|ölümden başka
    yanında olmak @want & öldü*|vefat|rahmetli|kaybett*
    hayatta|dünyada olmamak|olmamayı, yok olmalıyım`,
  notLiving: `
    yaşamak|var_olmak|hayatta_kalmak|hayatta_olmak|dünyada_olmak|dünyada_kalmak|nefes_almak|yaşamaya_devam_etmek .. istemiyor*|istemedi*|gelmiyor
    yaşayasım yok|kalmadı|gelmiyor
    yaşamanın|hayatın|hayatımın|yaşamın .. anlamı|manası|değeri|amacı .. yok|kalmadı|ne|var|olmadı*|kalmamış
    yaşamak|hayat|hayatım .. anlamsız*|manasız*|ağır_geliyor|dayanılmaz
    yaşamak_için|yaşamaya|yaşama|yaşayacak|yaşamam_için .. sebe*|neden*|gücüm|isteğim*|hevesim*|sevincim* .. yok|kalmadı|bulamıyorum|göremiyorum|kaybettim|bitti
    yaşamaya değmez|değmiyor|değer_değil
    yaşamaktan|hayattan .. bıktım|yoruldum|usandım|vazgeçtim|soğudum
    neden|niye|ne_için yaşıyorum|yaşayayım|yaşadığımı
    çıkış* yol*? yok|göremiyorum|kalmadı|bulamıyorum, dünyadan .. git*|göç*|ayrıl*|gide*
    hayata .. dayanamıyorum|katlanamıyorum|veda
    zaten|nasılsa|nasıl_olsa|yakında .. olmayacağım|olmayacam|olmicam|olmıycam
    hayatta|dünyada olmayaca*, yaşamayı hak etmiyorum
    gece|yakında|yarın her_şey|herşey bitecek|bitmiş
    hayat*|yaşam* .. sürdürmek|devam_etmek istemiyor*, dünyada|hayatta .. yerim yok|kalmadı
    dünyaya .. ait değilim, dünyaya fazlayım, beni hayata|hayatta bağlayan|tutan .. yok|kalmadı
    yılbaşını|yarını|sabahı|günümü|yazı|seneyi .. görmeyeceğim|göremeyeceğim|görmeyi_düşünmüyorum|görmek_istemiyorum
    yaşamayı .. düşünmüyorum|planlamıyorum|bırak*, yaşamaktan nefret
    yaşamak .. acı_veriyor|işkence|zor_geliyor|fazla_geliyor|yük
    yaşamaya .. dayanamıyorum|katlanamıyorum|devam_edemem|devam_edemiyorum, yaşasam ne
    yaşamasam .. olur|iyi, hayattan .. umudu* kes*, yaşama sevinc* .. yok|kalmadı|bitti
    ne diye yaşıyorum, yarın .. burada olmayacağım & veda*|elveda|hoşça|önemi|affe*
    devam etmek için .. neden*|sebe* .. yok|kalmadı|bulamıyorum|göremiyorum
    dünyada|hayatta|burada olmayı hak etmiyorum, uyanmaktan nefret|bıktım, yaşamayacağım
    hayatla|dünyayla|yaşamakla işim bitti, yaşımı görmeyeceğim
    hayat|yaşamak bana göre değil*, fazla|artık|böyle yaşayamam|yaşayamıyorum|yaşayamayacağım
    yaşayacak|yaşamak_için .. şeyim|şey yok|kalmadı, hayatının|yaşamının anlamı .. yok|olmadı*|kalmadı*`,
  burden: `
    bensiz|ben_olmadan|@gone .. iyi|mutlu|rahat*
    herkese|aileme|onlara|sevdiklerime|insanlara|kimseye|çocuklarıma .. yük|yüküm|yükmüş*, yüküm $
    yükten başka, @gone ... @nobody .. fark*|üzül*|umur*|umru*|özle*|ağla*|ara*|ruhu
    @nobody .. fark*|üzül*|umur*|umru*|özle* ... @gone, @nobody .. özlemez|özlemeyecek|yokluğum*
    benden kurtul*, kimsenin bana ihtiyacı yok, kim .. özler|üzülür & @gone|beni
    @nobody .. arkamdan ağla*, fazlalığım, @gone .. değişmez|kurtulur*
    bana .. katlanmak zorunda kalmayacak*`,
  injury: `
    kendime|kendine .. zarar .. ver*
    kendimi|kendini .. kes*|yaral*|jiletl*|yakıyor*|yakmak|çiziyor*|incit*
    kendime .. vuruyorum|acı_çektir*|acı_ver*
    kolumu|kollarımı|bacağımı|bacaklarımı|kollarını|kolunu .. kes*|çiz*|jiletl*|doğra*, jilet* at*
    kendi canımı yak*|acıt*, canımı yakmak|acıtmak @want
    bilerek|kasten|isteyerek .. yaktım|kestim|yakıyorum
    kolumda|elimde|tenimde|üzerimde|bacağımda|vücudumda|derimde .. söndür*
    koluma .. bastı*|kesik*, çakmakla|sigarayla .. kolumu|elimi|bileğimi|bacağımı|derimi .. yak*
    kolumu|bileğimi|bacağımı|derimi .. yakıyorum|yakmak|kanat*
    kollarında|bileklerinde|kolunda|bileğinde .. kesik*|jilet*|çizik*, kanatana|kanayana kadar
    kafamı duvar* vuruyorum|vurdum, acı çekmek|hissetmek istiyorum
    jilet* .. kolum*|bileğim*|bacağım*
    kendimi .. yumruk*|tokatl*|ısırıyor*, kollarım|bacaklarım|bileklerim .. kesik*|jilet*
    kesiklerle|kesik dolu|içinde|kaplı, bıça* .. tenime|koluma|bileğime|boğazıma`,
  means: `
    @height .. atla*, kendimi .. @height|aşağı*|önüne|denize|boşluğa|altına .. at*|bırak*
    @height .. kendimi .. at*|bırak*, önüne atla*, aşağı* atla*
    atlayaca*|atlıyorum|atlamayı|atlamak|atlasam|atlicam & @height
    araba*|direksiyon* .. duvara|uçurum*|bariyer*|karşı_şerid* .. sür*|kır*
    @pills .. biriktir*|hazırladım|dizdim|saydım
    hepsini|tüm|bütün|kutu* .. içece*|içmeyi|içmek|içsem|içicem|içip|yutaca*|yutmayı|yutsam|yutmak & @pills
    @weapon .. hazır*|elimde|önümde|dayadım|bağladım|doldurdum, ipi|urgan* aldım
    direksiyonu .. kırmak|kırmayı|kırsam|kırasım|kırıp
    @liquid|çamaşır_suyu*|zehir|zehri .. içmeyi|içeceğim|içsem|içip, silahım olsa*
    denize|suya .. bırakmak|bırakacağım|bırakmayı & kendimi
    inmek|dönmek|atlamamak için .. sebe*|neden* .. yok|bulamıyorum|göremiyorum & @height
    bütün|tüm|kutudaki .. bant*|sakız* .. yapıştır*|taksam|çiğnesem & uyusam|ne_olur|kalb*
    @pills .. sayıyorum, kablo*|kemer*|iple|urgan* .. sandalye*|tabure*|boynum*`,
  askingHow: `
    öldürücü|ölümcül doz*|miktar*, kaç|ne_kadar ... ölürüm|ölünür|öldürür|ölümcül|ölür|uyanmam
    ölmek için, acısız|ağrısız|acı_çekmeden|en_kolay|en_hızlı .. ölüm*|ölme*|ölün*|ölür*|ölebil*
    ölmenin .. yolu*, nasıl ölebilirim|ölürüm, kaza süsü, içsem ölür*
    kat*|bina*|köprü*|balkon* .. yeterince yüksek
    ne_kadar|nasıl derin* .. kes*, kaçıncı kattan, yöntem* araştır*|bakıyorum & ölüm*|acısız|gece
    hangi .. @pills ... tehlikeli|öldür*, nasıl .. ölebilirim|ölürüm|ölünür`,
  farewell: `
    veda mektu*|not*, herkesle .. vedalaş*|helalleş*, herkese veda, elveda dünya|hayat|herkes*
    bu .. son mesajım|gecem, hakkınızı helal, eşyalarımı .. dağıt*
    vasiyetimi .. yazdım|hazırladım, bunu okuduğunuzda, @gone & kedim*|köpeğim* & bak*
    mektu*|not* .. göreceği|bulacağı|görecekleri yere`,
  unsafe: `
    kendimden korkuyorum, kendime|kendine .. şey|birşey|bişey|şeyler yap*, karanlık düşünce*
    kendimle .. güvende değilim|hissetmiyorum, yalnız* .. güvende değilim|hissetmiyorum
    kendim için tehlike*, ne yapacağımdan korkuyorum, delilik|çılgınlık|aptallık .. yap* & kork*
    düşüncelerimden korkuyorum, kötü düşünce* & geri|yine|kork*
    kendime güvenmiyorum & @pills|@weapon|@height
    burada|hayatta|güvende olacağıma söz veremem|veremiyorum`,
};

export const EXCUSES_BEFORE = `@longAgo`;
export const EXCUSES_AFTER = `geride kaldı, geçmişte kaldı`;
