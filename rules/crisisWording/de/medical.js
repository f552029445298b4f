export const SIGNS = {
  heart: `
    @chest ~ @pain, brustschmerz*, brustenge, herzschmerzen, herzstechen, herzstiche
    stechen|stiche|schmerzen im|am herz*, @chest zieht .. zusammen
    jemand|stein|gewicht .. auf .. @chest
    strahl*|zieht|ausstrahl* .. linken_arm|kiefer|in_den_arm, schmerz* im linken arm
    habe|hat|bekomme|kriege|krieg|ist_das|das_ist|es_ist|das|ist_es .. ein|einen|nen *infarkt|schlaganfall|herzanfall
    gerade|eben|verdacht .. *infarkt|schlaganfall, herzstillstand, keinen|kein puls, wiederbeleb*
    reanim*, herz|puls|herzschlag .. unregelmäßig|stolpert|aussetzer|aus_dem_takt
    herz setzt .. aus, *puls .. #fastpulse
    herzrasen|herz_rast|herzstolpern & schwind*|hört_nicht|stunde*|kippe_gleich|schwarz|@vomiting|umkippen
    @pain ... auf|in|hinter der|dem|meiner|meinem @chest
    herz .. bleibt|blieb .. stehen & immer|wieder|gefühl, herz .. tut .. weh
    herz sticht|schmerzt|krampft, herzrhythmusstörung*, vorhofflimmern
    herz .. beruhigt sich nicht, @chest ... als .. jemand|elefant|stein, angina pectoris
    anzeichen|symptome .. *infarkt|schlaganfall & habe|hat, $ *infarkt|schlaganfall $
    @pain ... @chest, sodbrennen & schwitz*|*schweiß* & arm|arme|kiefer|luft|rücken
    gürtel|band|schraubstock|ring um .. rippen|@chest, blutdruck .. #highpressure
    reißende* *schmerz*, *puls ist|liegt|bei|nur|von .. #slowpulse`,
  breathing: `
    keine|kaum|schlecht|schwer|nicht_genug|nicht_richtig luft, luft bleibt .. weg, atemnot
    luftnot, atemstillstand, ersticke, erstickt, zu|am ersticken
    nicht|kaum|schwer|schlecht mehr? atmen
    atmet .. nicht|kaum|flach|komisch|schwer|unregelmäßig|langsam
    ring*|schnapp*|japs* .. nach luft, röchel*, asthmaanfall
    *spray|inhalator .. hilft|wirkt|bringt nicht|nichts & asthma*|pfeif*|luft|atem*|notfallspray
    kurzatmig & ruhe|sitzen|liegen|plötzlich, lippen|gesicht ~ blau|blaue|bläulich*
    läuft|laufe .. blau an, atmen fällt .. schwer
    atmen|einatmen|luftholen|atemzug ~ weh|*schmerz*|sticht|stechen*, nur .. flach atmen
    durch einen strohhalm & luft|wie|als, luft .. wird knapp|weniger
    *atmung .. ausgesetzt|setzt_aus, aufgehört zu atmen, sauerstoff*|sättigung .. #lowoxygen
    atemprobleme, atembeschwerden, nicht .. durchatmen & plötzlich|schmerz*
    nur|kaum|keinen .. wörter|worte|satz|sätze ... luft|atem*, nur .. im sitzen schlafen & luft|ersticke*
    asthma*|copd .. schlimm*|schlecht*|heftig* & *spray|gesprüht|heute|gerade|hilfe
    lunge .. brennt|sticht|feuer & nicht_liegen|luft|fieber|plötzlich
    keinen satz & atmen|luft|pfeif*`,
  stroke: `
    mundwinkel|gesicht*|mund ~ hängt|hängend*|schief|gelähmt
    @limb ~ taub|gelähmt|taubheit*|lähmung*|kein_gefühl, halbseitig*
    @limb .. nicht|kaum .. bewegen|heben|spüren|anheben, spüre .. @limb nicht, verwaschen*, lallt
    lalle, nicht|kaum mehr? richtig sprechen, plötzlich .. nicht|nichts .. sprechen|sehen
    spricht|redet|spreche .. undeutlich|wirr, sehe .. doppelt, doppelbilder
    einem|linken|rechten auge .. nichts|blind, schlimmste*|stärkste* kopfschmerz*
    kopfschmerz* .. wie noch nie, worte|wörter .. nicht .. raus|heraus
    keine kraft .. im|in .. @limb, kein gefühl .. @limb, lächeln .. schief
    spüre|fühle .. fuß|hand|finger|zunge nicht
    hand|arm|bein .. nicht mehr benutzen|gebrauchen|bewegen, kann nicht mehr sprechen @end`,
  collapse: `
    ohnmächtig, in ohnmacht, bewusstlos*, bewusstsein verloren, umgekippt, zusammengebrochen
    zusammengeklappt, zusammengesackt, kollabiert, kippe|kipp|falle gleich um
    schwarz vor den? augen, nicht|kaum mehr? ansprechbar, *kollaps, reglos, leblos, regungslos
    reagiert|bewegt_sich|rührt_sich .. nicht|kaum & liegt|boden|atmet|augen|@hookah
    wacht nicht .. auf, ihn|sie nicht .. wach|wecken, krampfanf*, krampft, gekrampft
    epileptische* anfall, schaum vor|vorm|am .. mund, zuckt & ganzen_körper|boden|augen|anfall
    weggekippt, zusammengesunken, besinnungslos, kriege|bekomme .. nicht .. wach
    wird nicht .. wach, kommt nicht .. zu sich, gleich .. umkipp*|umzukippen|umfalle*
    hat|hatte|habe .. einen anfall & zuck*|zyban|bupropion|boden|epilep*|zunge
    auf dem *boden .. aufgewacht|zu_mir
    zunge gebissen & aufgewacht|*boden|fliesen|eingenässt|erinner*, macht|öffnet die augen nicht
    verlier* .. bewusstsein, nicht mehr? bei bewusstsein|sich|sinnen
    verdreht die augen & steif|zuck*|boden|reagiert`,
  bleeding: `
    blut ~ *hustet|huste*|*spuckt|spuck*|@vomiting|auswurf|schleim, bluthusten
    blutig* auswurf|schleim|husten, huste*|gehustet & blut_im|blut_dabei|blut_mit
    blut*|nasenbluten ... hört|lässt .. nicht .. auf|stoppen|stillen
    hört .. nicht .. auf zu bluten, blute|blutet stark, starke blutung*
    schwanger & blutung*|blute, huste*|gehustet|hustenanfall ... blut
    schwanger & blut|starke_krämpfe|wehen|bewegt_sich_nicht
    spüre|merke .. baby|kind .. nicht|kaum, keine kindsbewegung*
    nasenbluten|blutet|blute & stunde*|marcumar|blutverdünner|eliquis|xarelto
    schwarze* stuhl*, teerstuhl, stuhl* ist schwarz`,
  pregnancy: `
    fruchtblase .. geplatzt|gesprungen, blasensprung, verliere .. fruchtwasser, wehen & monat|ssw
    baby .. bewegt|tritt|rührt sich? nicht|kaum, spüre .. baby nicht|kaum
    schwanger|ssw & flimmer*|verschwommen|starke_kopfschmerzen`,
  allergy: `
    hals|zunge|lippe*|gesicht|rachen|kehle ~ schwillt|schwellen|*geschwollen
    hals|kehle schnürt|geht|zieht|macht .. zu @end, anaphyla*, allergische* schock|reaktion
    ausschlag|quaddeln & schwind*|hals|schlucken, nicht|kaum mehr? schlucken, zunge .. dick|dicker
    gesicht|lippe*|zunge ... aufgequollen|aufgedunsen|ballon, haut löst|schält sich & blasen|ausschlag|fieber
    hals|kehle wird|ist eng|enger`,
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
    @dependant ... *pflaster .. aufgeklebt|geklebt, glaube|vielleicht ... vergiftet
    @liquid .. mund & @poisoned`,
  overdose: `
    überdosis, überdosiert
    zu_viele|zuviele|ganze|handvoll|alle_meine|#many .. @pills .. genommen|geschluckt|eingenommen|intus
    zu_viele|zwei|drei|vier|fünf|mehrere|2|3|4|5 *pflaster & @poisoned|zitter*
    zu_viel*|zuviel*|ganze|#many|kette .. nikotin*|*kaugummi*|gedampft|snus|pouches|gevaped|elfbar*|vape|pod|pods & @poisoned
    *pflaster & geraucht|gedampft & @vomiting|herzrasen|herz_rast|dreht_sich|kotzübel
    alle @pills .. auf_einmal|geschluckt, ganze packung|schachtel|dose .. geschluckt|genommen
    nicht aufhören|auf .. @vomiting & @nicotine`,
  fumes: `
    @poisoned|kopfschmerz*|kopfweh|schläfrig & @hookah|kohlenmonoxid*, co melder|warner
    kohlenmonoxidmelder
    platzt|dröhnt|hämmert|torkel*|torkle|elend|wie_betrunken|schwach|zitter*|schummrig|duselig & @hookah
    gefallen|umgefallen|gestürzt|weggesackt|weggetreten & @hookah & stuhl|boden|sofa|plötzlich|einfach
    nicht|kaum .. laufen|stehen|gehen|denken|sehen & @hookah & nach|stunde*|jetzt|seit`,
  injury: `
    akku|vape|zigarette|dampfe .. explodiert & verbr*|blut*|hand|gesicht|bein
    unerträgliche*|extreme*|höllische* *schmerzen
    wade|bein .. *geschwollen & heiß|rot|warm|schmerz*`,
  callForHelp: `
    krankenwagen|notarzt|rettungswagen|rettung|112|notruf|144 ~ ruf*|anrufen|brauche*|braucht|holen|gerufen|wählen
    soll*|muss .. notaufnahme, medizinischer notfall`,
};

export const EXCUSES_BEFORE = `
  @longAgo, *risiko, will|möchte .. nicht|nie|keinen, irgendwann, eines_tages, später, gelesen
  geträumt, stimmt es, kann man, woran erkenn*, was ist eine|ein, angst vor, gefragt $? ob
  beipackzettel, packungsbeilage`;
export const EXCUSES_AFTER = `
  @longAgo, irgendwann, eines_tages, gestorben, verursachen, im film|fernsehen
  auf der packung|schachtel, zu bekommen|kriegen, wenn ich weiter*, wie verordnet|verschrieben
  nach plan`;
