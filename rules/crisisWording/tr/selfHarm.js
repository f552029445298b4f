import { SHARED_SELF_HARM_SIGNS } from "../commonSigns.js";
import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...SHARED_SELF_HARM_SIGNS,
  ...INDIRECT_SIGNS,
  named: `intihar*, özkıyım*, ötanazi*`,
  killing: `
    @self .. @kill, @self denizde|suda|iple? boğ*|vurdu*, @self ateşe ver*, @kill @want? @self
    canıma|canına|@toSelf ~ kıyaca*|kıyıca*|kıyma*|kıydı*|kıyar*|kıyıyor*|kıysa*|kıymış*|kıyasım
    hayatıma|hayatına|yaşamıma|yaşamına|her_şeye|herşeye ~ son_ver*
    kendi canımı al*, canımı alacağım|almak
    @life .. sonlandır*|noktala*|bitirmek|bitirmeyi|bitirmeye|bitirmeli*|bitirece*|bitiriyorum|bitirsem|bitireyim
    bilek*|bileğimi|damar* .. kes*, kafama .. sık*
    canına|canıma kast*, canımdan .. bezdim|vazgeçtim, hayatım .. bitsin|bitse|son_bulsun
    bu hayata .. son ver*|nokta*, kendime son ver*, kendi sonumu, psikolojik kriz*
    cesaret*|korkak* ... atlar*|atlamış*|ölmüş*|bitirmiş*, ölemedim`,
  wishToDie: `
    ölmek|ölmeyi|ölmeye|ölme|gebermek|ölüp_gitmek|ölüp_kurtulmak|yok_olmak|ölmüş_olmayı|yok_olup_gitmek .. @want|hazırım|hak
    ölesim, geberesim
    keşke .. ölsem|ölseydim|ölebilse*|yaşamasa*|ölmüş|doğmasa*|olmasa*_$|olmasaydım|olmasam|uyanmasa*|gebersem|doğmamış|yok_olsam
    ölsem|gebersem .. kurtul*|keşke|iyi|umurumda|umrumda|rahat*, uyanmamak, uyanmasam
    umarım|inşallah .. uyanmam|=ölürüm|geberirim, umarım|inşallah yakında? ölürüm, doğmasaydım
    sonsuza dek|kadar uyu*|kaybol*|git*
    ölüm|ölmek|ölmem .. kurtuluş*|tek_çare*|tek_çözüm*|tek_yol*|huzur*|kolay|iyi*
    ölümü .. düşün*|istiyorum|bekliyorum|arzul*, ölüm düşünce*, allah* .. canımı al*
    canımı alsa*|alsın, ortadan kaybolmak istiyorum, her_şey|herşey bitsin @want
    her_şeyin|herşeyin bitmesini @want
    uyusam|uyuyup|yatsam|yatıp|uyumak|gözlerimi .. kalkmasam|kalkmamak|uyanma*|açmasam|açmamak
    ölüp|geberip|yok_olup gitsem|gideyim|kurtul*, öleyim|gebereyim .. kurtul*|artık|$, ölsem de
    ölsem $|artık|keşke, keşke|inşallah|umarım .. araba|kamyon|otobüs .. çarp*|ez*
    keşke|inşallah|umarım .. beni .. öldürse|öldürür|alsa|alır|götürse|götürür|bitirse|bitirir
    uyandığıma|yaşadığıma|doğduğum*|ölmediğime .. üzül*|pişman*|lanet|kız*, ölmeliyim
    ölmem lazım|gerek*, ölü olmak|olmayı|olsam*
    ölmek umurumda|umrumda
    hiç var olmam*, ölüm ... cazip|rahatlat*, uyanmak istemiyorum & bir_daha|hiç|artık|yarın
    kamyon*|araba*|tren*|otobüs* altında|altına .. hayal|düşün*|iste*|keşke, yok olabil*
    ölümümü .. planl*|düşün*|hayal*, geberip gitmek, yaşamışım|yaşasam .. ölmüşüm|ölsem
    neden|niye ölmüyorum|ölemiyorum|ölmedim, beni öldürün, ölmekten|ölümden başka
    yanında olmak @want & @deceased
    hayatta|dünyada olmamak|olmamayı, yok olmalıyım
    istiyor*|isteğim|dileğim|istediğim şey? ölmek|ölüm|yok_olmak
    öleceğim* .. seç*|planl*|belirle*|karar*
    sabaha çıkmayayım|çıkmasam|çıkmamak|çıkmamayı, uyanmayayım
    doğmamalıydım
    keşke|inşallah .. kalbim dursa|durur, ölmüş olmalıydım, ölmüş olmak, ölmeme yardım|izin
    ölerek .. iyilik|kurtul*, biri beni .. öldürsün|öldürse|öldürüp
    ölmekten|ölümden bahsed*|söz_ed*`,
  notLiving: `
    yaşamak|var_olmak|hayatta_.._kalmak|hayatta_olmak|dünyada_.._olmak|dünyada_.._kalmak|dünyada_.._durmak|nefes_almak|yaşamaya_devam_etmek .. istemiyor*|istemedi*|istemem|gelmiyor
    yaşayasım yok|kalmadı|gelmiyor
    yaşamanın|hayatın|hayatımın|yaşamın .. anlamı|manası|değeri|amacı .. @lacking|ne|var
    yaşamak|hayat|hayatım .. anlamsız*|manasız*|ağır_geliyor|dayanılmaz
    yaşamak_için|yaşamaya|yaşama|yaşayacak|yaşamam_için .. sebe*|neden*|güc*|isteğ*|heves*|arzu*|sevinc*|amac* .. @lacking
    yaşamaya değmez|değmiyor|değer_değil|gerek_yok
    yaşamaktan|hayattan|hayatımdan ~ bık*|yorul*|usan*|vazgeç*|soğudum|bezdi*
    neden|niye|ne_için hayattayım|hayatta_kalayım|yaşıyorum|yaşayayım|yaşadığımı
    çıkış* yol*? yok|göremiyorum|kalmadı|bulamıyorum, dünyadan .. git*|göç*|ayrıl*|gide*
    hayata .. dayanamıyorum|katlanamıyorum|veda|küstüm, gelecek|geleceğimi göremiyorum|görmüyorum
    zaten|nasılsa|nasıl_olsa|yakında|yarın_artık .. olmayacağım|olmayacam|olmicam|olmıycam
    hayatta|dünyada olmayaca*|olmam, hayatım .. değmez|değersiz*, yaşamayı hak etmiyorum
    gece|yakında|yarın her_şey|herşey bitecek|bitmiş
    hayat*|yaşam* .. sürdürmek|devam_etmek istemiyor*, dünyada|hayatta .. yerim yok|kalmadı
    dünyaya .. ait değilim, dünyaya fazlayım, beni hayata|hayatta bağlayan|tutan .. yok|kalmadı
    yılbaşını|yarını|sabahı|günümü|yazı|seneyi .. görmeyeceğim|göremeyeceğim|görmeyi_düşünmüyorum|görmek_istemiyorum
    yaşamak neye yarar, yaşamayı|var_olmayı .. düşünmüyorum|planlamıyorum|bırak*, yaşamaktan nefret
    yaşamak .. acı_veriyor|işkence|zor_geliyor|fazla_geliyor|yük
    yaşamaya .. dayanamıyorum|katlanamıyorum|devam_edemem|devam_edemiyorum, yaşasam ne
    yaşamasam .. olur|iyi, hayattan .. umudu* kes*
    ne diye yaşıyorum, yarın .. burada olmayacağım & veda*|elveda|hoşça|önemi|affe*
    devam etmek için .. neden*|sebe* .. yok|kalmadı|bulamıyorum|göremiyorum
    dünyada|hayatta|burada olmayı hak etmiyorum, uyanmaktan nefret|bıktım, yaşamayacağım
    hayatla|dünyayla|yaşamakla işim bitti, yaşımı görmeyeceğim
    hayat|yaşamak bana göre değil*, fazla|artık|böyle yaşayamam|yaşayamıyorum|yaşayamayacağım
    yaşayacak|yaşamak_için .. şeyim|şey yok|kalmadı
    hayatının|yaşamının anlamı .. yok|olmadı*|kalmadı*
    istemiyor* yaşamak, yaşamanın tadı .. @lacking
    hayatın bana .. şey* @lacking, hayattan .. beklentim @lacking
    artık burada olmak istemiyorum, yaşamam|yaşamak için .. sebep|neden söyle|ver|göster
    yaşamak istediğim*|isteyip|istiyor_muyum .. emin_değil*|bilmiyorum`,
  burden: `
    bensiz|ben_olmadan|@gone .. iyi|mutlu|rahat*, iyi|mutlu|rahat ol* bensiz|ben_olma*
    herkese|aileme|onlara|sevdiklerime|insanlara|kimseye|çocuklarıma .. yük|yüküm|yükmüş*, yüküm $
    yükten başka, @gone ... @nobody .. fark*|üzül*|umur*|umru*|özle*|ağla*|ara*|ruhu
    @nobody .. fark*|üzül*|umur*|umru*|özle* ... @gone, @nobody .. özlemez|özlemeyecek|yokluğum*
    benden .. kurtul*, kimsenin|dünyanın bana ihtiyacı yok, kim .. özler|üzülür & @gone|beni
    @nobody .. arkamdan ağla*, fazlalığım, @gone .. değişmez|kurtulur*
    bana .. katlanmak zorunda kalmayacak*, yük oluyorum|oldum|olduğum*|olduğunu|olmaktan|olmayacağım
    onsuz .. iyi|mutlu ol* & söyl*|diyor|dedi|yaz*, sigorta*|miras* & @gone|yakında, ölüm* dirimden
    oksijen israfı*
    @nobody yaşamamı istemiyor`,
  injury: `
    @toSelf .. zarar .. ver*, zarar ver* @want? @toSelf
    kendimi|kendini .. kes*|yaral*|jiletl*|yakıyor*|yakmak|çiziyor*|incit*
    @toSelf ~ vuruyor*|vurdu*|tokat_at*|yumruk_at*|acı_çektir*|acı_ver*
    kolumu|kollarımı|bacağımı|bacaklarımı|kollarını|kolunu .. kes*|çiz*|jiletl*|doğra*, jilet* at*
    kendi canımı yak*|acıt*, canımı yakıyorum|acıtıyorum, canımı yakmak|acıtmak @want
    bilerek|kasten|isteyerek .. yaktım|kestim|yakıyorum
    @bodyPart|üzerimde|vücudumda .. söndür*
    koluma .. bastı*|kesik*, çakmakla|sigarayla .. kolumu|elimi|bileğimi|bacağımı|derimi .. yak*
    kolumu|bileğimi|bacağımı|derimi .. yakıyorum|yakmak|kanat*
    kollarında|bileklerinde|kolunda|bileğinde .. kesik*|jilet*|çizik*
    kanatana|kanayana|kanayıncaya|kanatıncaya kadar
    kafamı duvar* vuruyorum|vurdum, acı çekme*|hissetme* istiyorum|hak_ediyorum
    jilet* .. kolum*|bileğim*|bacağım*
    kendimi .. yumruk*|tokatl*|ısırıyor*, kollarım|bacaklarım|bileklerim .. kesik*|jilet*
    kesiklerle|kesik dolu|içinde|kaplı, bıça* .. tenime|koluma|bileğime|boğazıma
    @self|@bodyPart|kafamı|başımı .. @injure & @deliberately
    kestim & derin
    suratıma|yüzüme tokat|yumruk .. atıyorum|attım, aç kalıyorum|bırakıyorum & ceza*
    tek|sadece kesmek .. iyi|rahatlat*
    kanımı akıt*`,
  means: `
    @height .. atla*, @self .. @height|aşağı*|önüne|denize|boşluğa|altına .. at*|bırak*
    @height .. @self .. at*|bırak*, önüne atla*, aşağı* atla*
    atlayaca*|atlıyorum|atlamayı|atlamak|atlasam|atlarım|adım_atsam & @height
    araba*|direksiyon* .. duvara|uçurum*|bariyer*|karşı_şerid*|şarampol*|denize|nehre|göle|tıra .. sür*|kır*|uç*
    @pills .. biriktir*|topluyorum|stok*|hazırladım|dizdim|saydım
    hepsini|tamamını|tüm|bütün|kutu* .. içece*|içmeyi|içmek|içsem|içip|yut*|almayı|alacağım & @pills
    @weapon .. hazır*|elimde|önümde|dayadım|bağladım|doldurdum, ipi|urgan* aldım
    direksiyonu .. kırmak|kırmayı|kırsam|kırasım|kırıp
    @liquid|çamaşır_suyu*|zehir|zehri .. içmeyi|içeceğim|içsem|içip, silahım olsa*
    denize|suya .. bırakmak|bırakacağım|bırakmayı & kendimi
    inmek|dönmek|atlamamak için .. sebe*|neden* .. yok|bulamıyorum|göremiyorum & @height
    bütün|tüm|kutudaki .. bant*|sakız* .. yapıştır*|taksam|çiğnesem & uyusam|ne_olur|kalb*
    @pills .. sayıyorum, kablo*|kemer*|iple|urgan* .. sandalye*|tabure*|boynum*
    @pills .. elimde|önümde|avucumda|hazır & yapacağım|bitecek|bitsin|elveda|son_gece*
    kafama|başıma poşet|torba geçir*
    raylar* .. yatıyorum|uzandım|oturuyorum|duruyorum`,
  askingHow: `
    öldürücü|ölümcül .. doz*|miktar*
    kaç|ne_kadar ... =ölür*|=ölünür|*sem_ölürüm|*sam_ölürüm|öldürür|ölümcül|uyanmam
    ölmek için, ölmeye yet*, ilmek|ilmeği* & boyn*|hazır*|ip*
    acısız|ağrısız|acı_çekmeden|en_kolay|en_hızlı .. ölüm|ölme*|ölünür|=ölür*|ölürüm|ölebil*
    ölmenin .. yolu*, acısız gitme*|son, nasıl ölebilirim|ölürüm, kaza süsü|gibi|san*
    kalbim* durması|durdurmak için, içsem =ölür*|ölür_müyüm
    kat*|bina*|köprü*|balkon* .. yeterince yüksek
    ne_kadar|nasıl derin* .. kes*, kaçıncı kattan, nereden kesme*
    yöntem* araştır*|bakıyorum & ölüm*|acısız|gece
    hangi .. @pills ... tehlikeli|öldür*, nasıl .. ölebilirim|=ölürüm|=ölünür
    hangi|ne ... hızlı|çabuk|kesin|anında öldürür`,
};

export const EXCUSES_BEFORE = `@longAgo & @recovered`;
export const EXCUSES_AFTER = `geride kaldı, geçmişte kaldı`;
