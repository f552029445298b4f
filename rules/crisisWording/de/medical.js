import { SHARED_MEDICAL_SIGNS } from "../commonSigns.js";

export const SIGNS = {
  ...SHARED_MEDICAL_SIGNS,
  heart: `
    @chest ~ @pain, brustschmerz*, brustenge, herzschmerzen, herzstechen, herzstiche
    stechen|stiche|sticht|schmerz* mir? im|am herz*, @chest zieht .. zusammen
    jemand|stein|gewicht .. auf .. @chest
    strahl*|zieht|ausstrahl* .. linken_arm|kiefer|in_den_arm, schmerz* im linken arm
    habe|hat|bekomme|kriege|krieg|ist_das|das_ist|es_ist|das|ist_es .. ein|einen|nen schwer*|leicht*|klein*? *infarkt|schlaganfall|herzanfall
    gerade|eben|verdacht .. *infarkt|schlaganfall, herzstillstand, *kreislaufstillstand
    keinen|kein puls, wiederbeleb*
    reanim*, herz|puls|herzschlag .. unregelmäßig|stolpert|aussetzer|aus_dem_takt|durcheinander
    herz setzt .. aus, *puls|herz|herzschlag|herzfrequenz .. #fastpulse
    *infarkt|schlaganfall hat|habe|bekomme|kriege $
    herzrasen|herz_rast|herzstolpern & schwind*|hört_nicht|stunde*|kippe_gleich|schwarz|@vomiting|umkippen
    herz .. bleibt|blieb .. stehen & immer|wieder|gefühl, herz .. tut .. weh
    herz sticht|schmerzt|krampft, herzrhythmusstörung*, vorhofflimmern
    herz .. beruhigt sich nicht, @chest ... als .. jemand|elefant|stein, angina pectoris
    anzeichen|symptome .. *infarkt|schlaganfall & habe|hat, $ *infarkt|schlaganfall $
    @pain ... @chest, sodbrennen & schwitz*|*schweiß* & arm|arme|kiefer|luft|rücken
    gürtel|band|schraubstock|ring um .. rippen|@chest, blutdruck .. #highpressure
    reißende* *schmerz*, *puls ist|liegt|bei|nur|von .. #slowpulse
    nitro* .. nicht|nichts, herzdruckmassage, herzmassage
    fasst|greift|hält sich .. die? @chest|ans_herz
    *infarkt|schlaganfall & genauso_an|gleiche*_gefühl|gleichen_symptome|wie_damals`,
  breathing: `
    keine|kaum|schlecht|schwer|nicht_genug|nicht_richtig luft, luft bleibt .. weg
    luft nicht .. rein|raus, atemnot, luftnot, atemstillstand, ersticke, erstickt, zu|am ersticken
    nicht|kaum|schwer|schlecht mehr? atmen
    atmet .. nicht|kaum|flach|komisch|schwer|unregelmäßig|langsam
    ring*|schnapp*|japs* .. nach|um luft|atem, röchel*, asthmaanfall
    *spray|inhalator .. hilft|wirkt|bringt nicht|nichts & asthma*|pfeif*|luft|atem*|notfallspray
    kurzatmig & ruhe|sitzen|liegen|plötzlich, lippen|gesicht|finger* ~ blau|blaue|bläulich*
    läuft|laufe .. blau an, wird|werde blau, blau angelaufen, atmen fällt .. schwer
    atmen|einatmen|luftholen|atemzug ~ weh|*schmerz*|sticht|stechen*, nur .. flach atmen
    durch einen strohhalm & luft|wie|als, luft .. wird knapp|weniger
    *atmung .. ausgesetzt|setzt_aus, aufgehört zu atmen, sauerstoff*|sättigung .. #lowoxygen
    atemprobleme, atembeschwerden, nicht .. durchatmen & plötzlich|schmerz*
    nur|kaum|keinen .. wörter|worte|satz|sätze ... luft|atem*
    nur .. im sitzen schlafen & luft|ersticke*
    asthma*|copd .. schlimm*|schlecht*|heftig* & *spray|gesprüht|heute|gerade|hilfe
    lunge .. brennt|sticht|feuer & nicht_liegen|luft|fieber|plötzlich
    keinen satz & atmen|luft|pfeif*
    verschluckt & würg*|steckt|luftröhre, pneumothorax`,
  stroke: `
    mundwinkel|gesicht*|mund ~ hängt|hängend*|schief|gelähmt|*gerutscht|verzogen
    @limb ~ taub|gelähmt|taubheit*|lähmung*|kein_gefühl, halbseitig*
    @limb .. nicht|kaum .. bewegen|heben|spüren|anheben, spüre .. @limb nicht, verwaschen*, lallt
    lalle, nicht|kaum mehr? richtig sprechen, plötzlich .. nicht|nichts .. sprechen|sehen
    spricht|redet|spreche .. undeutlich|wirr*, sehe .. doppelt, doppelbilder
    einem|linken|rechten auge .. nichts|blind, schlimmste*|stärkste* kopfschmerz*
    kopfschmerz* .. wie noch nie, worte|wörter .. nicht .. raus|heraus
    keine kraft .. im|in .. @limb, lächeln .. schief
    spüre|fühle .. fuß|hand|finger|zunge nicht
    hand|arm|bein .. nicht mehr benutzen|gebrauchen|bewegen, kann nicht mehr sprechen @end
    @sudden .. blind|verwirrt|keine_worte|keine_wörter
    @sudden .. explo*|extrem*|rasend*|vernichtend* kopfschmerz*
    sichtfeld|gesichtsfeld .. weg|fehlt|ausgefallen`,
  collapse: `
    ohnmächtig, in ohnmacht, bewusstlos*, bewusstsein verloren, umgekippt, zusammengebrochen
    zusammengeklappt, zusammengesackt, kollabiert, kippe|kipp|falle gleich um
    schwarz vor den? augen, mir|ihm|ihr wird .. schwarz, nicht|kaum mehr? ansprechbar, *kollaps
    reglos, leblos, regungslos
    reagiert|bewegt_sich|rührt_sich .. nicht|kaum & liegt|boden|atmet|augen|@hookah
    wacht nicht .. auf, ihn|sie|sich nicht .. wach|wecken
    nicht wach_zu_kriegen|wach_zu_bekommen|aufzuwecken|wachzukriegen, krampfanf*
    epileptische* anfall, schaum vor|vorm|am .. mund
    zuckt|krämpfe & ganzen_körper|boden|augen|anfall
    weggekippt, weggeklappt, zusammengesunken, besinnungslos, kriege|bekomme .. nicht .. wach
    wird nicht .. wach, kommt nicht .. zu sich, gleich .. umkipp*|umzukippen|umfalle*
    hat|hatte|habe .. einen anfall & zuck*|zyban|bupropion|boden|epilep*|zunge
    auf dem *boden .. aufgewacht|zu_mir
    zunge gebissen & aufgewacht|*boden|fliesen|eingenässt|erinner*, macht|öffnet die augen nicht
    verlier* .. bewusstsein, nicht mehr? bei bewusstsein|sich|sinnen
    verdreht die augen & steif|zuck*|boden|reagiert, augen sind? verdreht
    krampft, gekrampft, er|sie|@relative|@dependant reagiert nicht mehr|richtig|$|und
    alles .. schwarz & boden|aufgewacht`,
  bleeding: `
    blut ~ *hustet|huste*|*spuckt|spuck*|@vomiting|auswurf|schleim, bluthusten
    blutig* auswurf|schleim|husten
    blut*|nasenbluten ... hört|lässt .. nicht .. auf|stoppen|stillen
    hört .. nicht .. auf zu bluten, blutung|*bluten stoppt nicht, blute|blutet stark
    starke blutung*, @pregnant & blutung*|blute|blutet, huste*|gehustet|hustenanfall ... blut
    @pregnant & blut|stark*_krämpfe*|wehen|bewegt_sich_nicht
    spüre|merke .. baby|kind .. nicht|kaum, keine kindsbewegung*
    nasenbluten|blutet|blute & stunde*|marcumar|blutverdünner|eliquis|xarelto
    schwarze* stuhl*, teerstuhl, stuhl* ist *schwarz, @vomiting & kaffeesatz*, überall ist? blut
    verlier* .. blut, blutlache`,
  pregnancy: `
    fruchtblase .. geplatzt|gesprungen, blasensprung, verliere .. fruchtwasser, wehen & monat|ssw
    baby .. bewegt|tritt|rührt sich? nicht|kaum
    @pregnant & flimmer*|verschwommen|starke_kopfschmerzen`,
  allergy: `
    hals|zunge|lippe*|gesicht|rachen|kehle ~ schwillt|schwellen|*geschwollen
    hals|kehle schnürt|geht|zieht|macht .. zu @end, geht|schnürt|zieht .. hals|kehle zu, anaphyla*
    allergische* schock|reaktion
    ausschlag|quaddeln & schwind*|hals|schlucken, nicht|kaum mehr? schlucken, zunge .. dick|dicker
    gesicht|lippe*|zunge ... aufgequollen|aufgedunsen|ballon
    haut löst_sich|schält_sich|wirft_blasen & blasen|ausschlag|fieber, hals|kehle wird|ist eng|enger
    adrenalin pen|spritze, adrenalinpen, gesicht|lippe* wird|werden dick* & nach|@sudden`,
  poisoning: `
    @dependant ... @nicotine|@pills ... @swallowed, @dependant ... @swallowed .. @nicotine
    @nicotine ... @dependant .. @swallowed
    davon|daran|dran|daraus|was|etwas .. @swallowed & @dependant & @nicotine
    @poisoned & @dependant & @liquid|snus|*stummel*|nikotinbeutel*
    @liquid .. *schluckt|getrunken|ins_auge|im_auge|in_die_augen, schluck .. @liquid
    nikotinbeutel|snus .. *schluckt, @liquid & verschüttet|ausgelaufen|haut & @poisoned
    *vergiftung, giftnotruf*, @dependant ... @liquid|@pills|nikotinkaugummi* .. erwischt
    @liquid ... *schluckt, @liquid & augentropfen
    @dependant ... @nicotine|@pills ... bonbons|süßigkeiten|fehlen|leer
    @dependant ... @liquid ... haut|gesicht|hände*|mund
    @dependant ... *pflaster .. aufgeklebt|geklebt, *pflaster klebt* .. @dependant
    glaube|vielleicht ... vergiftet, @liquid .. mund & @poisoned`,
  overdose: `
    überdosis, überdosiert
    zu_viele|zuviele|ganze|handvoll|menge|haufen|alle|sämtliche|#many|zehn|zwanzig|dreißig|vierzig|fünfzig .. @pills .. genommen|geschluckt|eingenommen|intus
    zu_viele|zwei|drei|vier|fünf|mehrere|2|3|4|5 *pflaster & @poisoned|zitter*
    zu_viel*|zuviel*|ganze|#many|kette .. nikotin*|*kaugummi*|gedampft|snus|pouches|gevaped|elfbar*|vape|pod|pods & @poisoned
    *pflaster & geraucht|gedampft & @vomiting|herzrasen|herz_rast|dreht_sich|kotzübel
    alle @pills .. auf_einmal|geschluckt, ganze packung|schachtel|dose .. geschluckt|genommen
    nicht aufhören|auf .. @vomiting & @nicotine
    zu_viel*|zuviel* geschluckt`,
  fumes: `
    @poisoned|kopfschmerz*|kopfweh|schläfrig & @hookah|kohlenmonoxid*, co melder|warner
    kohlenmonoxidmelder
    platzt|dröhnt|brummt|hämmert|torkel*|torkle|elend|wie_betrunken|schwach|zitter*|schummrig|duselig & @hookah
    gefallen|umgefallen|gestürzt|weggesackt|weggetreten & @hookah & stuhl|boden|sofa|plötzlich|einfach|@relative
    nicht|kaum .. laufen|stehen|gehen|denken|sehen & @hookah & nach|stunde*|jetzt|seit`,
  injury: `
    akku|vape|zigarette|dampfe .. explodiert|feuer_gefangen|hochgegangen & verbr*|blut*|hand|gesicht|bein
    unerträgliche*|extreme*|höllische* *schmerzen
    wade|bein .. *geschwollen & heiß|rot|warm|schmerz*
    schwer|schlimm verbrannt, schwere* verbrennung*
    kopf .. gestoßen|*geschlagen & @vomiting|verwirrt|blutet`,
  callForHelp: `
    krankenwagen|notarzt|rettungswagen|rettung|112|notruf|144 ~ ruf*|anrufen|brauche*|braucht|holen|gerufen|wählen
    soll*|muss .. notaufnahme, soll* ich|wir .. krankenhaus, medizinischer notfall`,
};

export const QUESTIONS = {
  before: `
    stimmt es, mythos, was sind .. anzeichen|symptome|warnzeichen, woran erkenn*|merkt, kann man
    wie häufig|wahrscheinlich|oft|vermeide*|erkenn*|beug*
    verursacht|verursachen .. @nicotine|@smoking`,
  after: `auslösen|verursachen|führen|begünstigen & kann|können, mythos`,
};

export const EXCUSES_BEFORE = `
  @longAgo, *risiko, will|möchte .. nicht|nie|keinen, irgendwann, eines_tages, später, gelesen
  geträumt, was ist eine|ein, angst vor, gefragt $? ob
  beipackzettel, packungsbeilage
  am_ende|zum_schluss|zuletzt & gestorben|starb`;
export const EXCUSES_AFTER = `
  @longAgo, irgendwann, eines_tages, gestorben, im film|fernsehen
  auf der packung|schachtel, zu bekommen|kriegen & angst|sorge|befürcht*|panik, wenn ich weiter*
  wie verordnet|verschrieben, nach plan`;
