export const WORDS = {
  filler: `
    einfach, echt, wirklich, nur, noch, so, sehr, total, ganz, voll, auch, doch, mal, halt, eh
    gar, eigentlich, langsam, endlich, schon, wieder, immer, jetzt, gerade, grad, grade, heute
    manchmal, oft, ständig, plötzlich, irgendwie, überhaupt, sowieso, ziemlich, extrem, richtig
    komplett, ja, wohl, bald, gleich, dann, ehrlich, ernsthaft, vielleicht, wahrscheinlich, leider
    völlig, bitte, einzigen, wirklichen, richtigen, echten, absolut, definitiv, ernst, heftig
    stark`,
  negation: `nicht, kein, keine, keinen, keinerlei, keinem, nie, niemals, weder`,
  denial: `@negation, ohne, weniger, @negation .. oder`,
  notDenial: `
    nicht nur, nie so|solche*|solch, nie ... wie jetzt|heute|gerade, nicht .. aufhören
    kein|keine tag|nacht .. ohne, versuche|kämpfe .. nicht, warum|wieso .. nicht einfach`,
  carrier: `an, einen, eine, mehr, vor, gedanken, früh, jung, daran`,
  denialAfter: `
    ist|sind @filler? weg|verschwunden|vorbei, habe|hatte ich @filler? keine|nicht
    bin|will|würde|werde ich @filler? aber? nicht|nie !mehr_da|mehr_hier|mehr_leben`,
  conjunction: `und, seit, seitdem, weil, statt, ohne`,
  newClause: `
    seitdem, dann, und|$ !dass|ob|einen|einem|eine|atemnot|*schmerzen|*infarkt|schlaganfall`,
  contrast: `aber, sondern`,
  present: `jetzt, heute, gerade, grad, plötzlich, seit, eben, vorhin`,
  presentTense: `
    will|möchte|kann|kriege|krieg|bekomme|denke|überlege|spüre|fühle|huste|brauche|sehe|halte
    tut, drückt, sticht, zieht, reagiert, atmet, hängt, schwillt, seit`,
  ongoing: `
    jetzt|heute|gerade .. wieder, wieder da, zurück, hört nicht auf, schlimmer
    habe grad|gerade|jetzt welche|sie|das, genauso, wieder los|so_weit|an_dem_punkt, fängt wieder an`,

  end: `
    $, und, aber, ich, es, weil, oder, will, möchte, kann, soll, alles, das, bin, hab, sorry
    weiß, keine_ahnung, hilfe, bitte, was, wie, heute, jetzt, ehrlich, wenn, dann, echt, einfach
    danke, man, alter, digga, coach, er, wir, habe, kein*, niemand, nichts, lol, haha, warum, tag #
    ok`,
  want: `
    will, möchte, wollte, würde, wünsche, wünschte, mag, werde, wolle, liebsten, könnte, droh*`,
  notAnyMore: `nicht mehr|länger|weiter, nimmer, nie wieder|mehr`,
  nobody: `
    niemand, niemanden, niemandem, keiner, keinem, keinen, kein_mensch, kein_schwein, keine_sau`,
  gone: `
    ich .. weg|tot|fort bin|wäre, ich .. nicht mehr? da|hier bin|wäre
    ich nicht mehr bin|wäre|lebe, ich .. sterbe|sterben_würde|verschwinde|verschwinden_würde
    es mich nicht mehr? gäbe|gibt|geben, ich .. nie geboren|existiert
    ich nicht mehr .. aufwach*|existier*, es mich nie gegeben`,
  pills: `
    @drugName, *tabletten, *pillen, *medikamente, medis, schlafmittel*, schmerzmittel*
    antidepressiva, ibus, tavor, benzos, tilidin, asmoken, opipramol, novalgin, betablocker`,
  height: `
    *brücke, dach, *hochhaus*, balkon, klippe, fenster, *gleise*, gleis, schienen, parkhaus*
    geländer
    turm, viadukt, bahndamm, # $? stock, dachkante`,
  weapon: `strick, seil, waffe, pistole, gewehr, *klinge, *klingen, messer`,

  chest: `brust, brustkorb*, brustbein, brustbereich, herzgegend, brustseite`,
  pain: `
    *schmerz*, weh, druck, druckgefühl, drückt, drücken, eng, enge, engegefühl, stechen*, sticht
    stiche, brennt, brennen, schnürt, zugeschnürt, eingeschnürt, krampf*, ziehen, schraubstock
    beklemm*, elefant, *presst, *pressen, *quetscht, *drückt, *drücken, reißen*`,
  limb: `arm, bein, gesicht, mundwinkel, *hälfte, seite, körperseite, linke|rechte hand`,
  dependant: `
    kind, kleinkind, baby, säugling, sohn, tochter, kleine, kleiner, kleinen, enkel*, nichte
    neffe, *jährige, *jähriger, *jähriges, hund, hündin, welpe, katze, kater, kinder, zwerg
    dackel, labrador
    bub, bua, junge, mädchen, kleines, jüngste*, söhnchen, töchterchen, mops, monate alt*`,
  swallowed: `
    *schluckt, schluck, *getrunken, *gegessen, *gefressen, *gekaut, zerkaut, *gelutscht, *geleckt
    genuckelt, zerbissen, *gebissen, im_mund, in_den_mund, genippt, trank, frisst, kaut`,
  liquid: `
    *liquid*, nikotinshot*, nikotinbase, nikotinlösung, *flüssigkeit, nachfüll*, nikotinsalz`,
  nicotine: `
    @liquid, @nicotineBrand, nikotin*, zigarette*, kippe*, tschick, zigi*, fluppe*, *stummel*
    *tabak, asche, aschenbecher, *pflaster, pouch*, vape, pod, pods, einweg*, kartusche*, *sticks`,
  hookah: `shisha*, wasserpfeife*, kohle_an, kohlen, schischa*`,
  vomiting: `
    erbrech*, erbricht, erbrochen*, übergeb*, übergibt, kotze, kotzt, gekotzt, am_kotzen, kotz
    mal gebrochen, gespieben`,
  poisoned: `
    @vomiting, schwindel*, schwindlig, *übel, übelkeit, verwirrt, benommen, blass, *bleich
    herzrasen, herz_rast, kaltschweiß*, kalter|kalten schweiß, mir|ihm|ihr .. schlecht, dreht_sich
    apathisch, sabbert, sabber*`,
  longAgo: `
    vor .. jahren|jahr|monaten, früher !desto|umso|oder|ich, damals
    letztes|letzten jahr|winter|sommer, #year
    als teenager|jugendliche*|kind|raucher*, in meiner jugend, als ich .. geraucht|rauchte`,
  smoking: `
    *rauch, rauch*, geraucht, nichtrauch*, zigarette*, kippe, kippen, nikotin*, tabak, vape*
    dampf*, verlangen, schmacht, *entzug*, sucht*, rückfall, feuerzeug*, aschenbecher, shisha
    iqos`,
  common: `
    ich, mich, mir, mein*, der, die, das, den, dem, und, ist, sind, nicht, ein, eine, einen, zu
    mit, auf, für, von, habe, hat, bin, noch, nur, aber, wie, seit, nach, kein*, mehr, sie, er
    alles, wenn, sich, bei, heute, sein, grad, auch, schon, dass, oder, jetzt, nichts, immer`,
  adverbial: `
    danach, vorhin, gestern, morgen, nachher, später, abends, nachts, neulich, inzwischen, momentan
    mittlerweile, zurzeit, öfter, häufig, regelmäßig, erneut, nochmal, heimlich, tatsächlich, eben
    heute|gestern|morgen|letzte nacht|abend|früh, im moment, in letzter zeit
    am wochenende|liebsten|besten
    jeden|jede tag|abend|nacht, auf einmal, ehrlich gesagt, seit tagen|wochen|monaten|stunden, nun
    verdammt, lieber, quasi, leute`,
  complement: `
    als, wie_ein*, abhängig, süchtig, mit|ohne dem|der|diesem|dieser? @smoking|husten|gestank`,
  recovered: `
    gut, besser, stabil, glücklich, therapie, überwunden, hinter mir, lange her|vorbei, nie wieder
    heute|jetzt nicht mehr, kein thema`,
  personal: `mir, mich, mein*, habe, hat, ihm, diese, dieser, dieses`,
  self: `mich, mir, sich`,
  injure: `
    *verletz*, schneid*, *schnitten, *brenne*, *brennt, *brannt, schlag, schlage*, schlägt
    geschlagen, haue, boxe, geboxt, *kratz*, beiß*, gebissen, *ohrfeig*, *gestochen, knall*, hunger*`,
  deliberately: `absicht*, bestraf*, strafe, blutig, tat|tut gut, um .. spüren, bis .. blut*|blau*`,
  die: `sterben, sterbe, tot sein, krepieren, verrecken, abkratzen, draufgehen`,
  treat: `
    *bärchen, *schokolade, süßigkeit*, süßes, *bonbon*, zucker, karotte*, möhre*, chips, keks*
    kuchen
    kaffee, tee, bier, wein, wasser, saft, milch, kakao, eis, pizza, obst, lakritz*, haribo, netflix`,
  pregnant: `*schwanger*, ssw, im # $? monat !rauchfrei|ohne`,
  relative: `
    mann, frau, partner*, vater, mutter, mama, papa, oma, opa, freund*, kumpel, bruder, schwester
    mitbewohner*`,
  sudden: `plötzlich, auf einmal, schlagartig, aus dem nichts, von jetzt auf gleich`,
  bodyPart: `arm, arme, bein, beine, hand, fuß, gesicht, mund, zunge, auge, sprache, gleichgewicht`,
};
