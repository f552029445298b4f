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
    nicht nur, nie so|solche*|solch, nie ... wie jetzt|heute|gerade, nicht .. aufhören`,
  carrier: `an, einen, eine, mehr, vor, gedanken`,
  denialAfter: `
    ist|sind @filler? weg|verschwunden|vorbei, habe|hatte ich @filler? keine|nicht|nie
    bin|will|würde|werde ich @filler? aber? nicht|nie`,
  conjunction: `und, seit, seitdem, weil, statt, ohne`,
  newClause: `
    seitdem, dann, und|$ !dass|ob|einen|einem|eine|atemnot|*schmerzen|*infarkt|schlaganfall`,
  contrast: `aber, sondern`,
  present: `jetzt, heute, gerade, grad, plötzlich, seit, eben, vorhin`,
  presentTense: `
    will|möchte|kann|kriege|krieg|bekomme|denke|überlege|spüre|fühle|huste|brauche|sehe|halte
    tut, drückt, sticht, zieht, reagiert, atmet, hängt, schwillt, seit`,
  ongoing: `jetzt|heute|gerade .. wieder, wieder da, zurück, hört nicht auf, wird .. schlimmer`,

  end: `
    $, und, aber, ich, es, weil, oder, will, möchte, kann, soll, alles, das, bin, hab, sorry
    weiß, keine_ahnung, hilfe, bitte, was, wie, heute, jetzt, ehrlich, wenn, dann, echt, einfach`,
  want: `will, möchte, wollte, würde, wünsche, wünschte, mag, werde, wolle, liebsten, könnte`,
  notAnyMore: `nicht mehr|länger|weiter, nimmer, nie wieder|mehr`,
  nobody: `
    niemand, niemanden, niemandem, keiner, keinem, keinen, kein_mensch, kein_schwein, keine_sau`,
  gone: `
    ich .. weg|tot|fort bin|wäre, ich .. nicht mehr? da|hier bin|wäre
    ich nicht mehr bin|wäre|lebe, ich .. sterbe|sterben_würde|verschwinde|verschwinden_würde
    es mich nicht mehr? gäbe|gibt|geben, ich .. nie geboren|existiert
    ich nicht mehr .. aufwach*|existier*, es mich nie gegeben`,
  pills: `
    *tabletten, *pillen, *medikamente, medis, schlafmittel*, schmerzmittel*, paracetamol
    ibuprofen, ibus, antidepressiva, insulin, tavor, benzos, aspirin, champix, bupropion
    vareniclin, tilidin
    zyban, cytisin, asmoken, *zepam, zopiclon, tramadol, oxycodon, morphin*, quetiapin
    mirtazapin, sertralin, citalopram, venlafaxin, amitriptylin, opipramol, novalgin, betablocker
    morphium`,
  height: `
    *brücke, dach, *hochhaus*, balkon, klippe, fenster, *gleise*, gleis, schienen, parkhaus*
    geländer`,
  weapon: `strick, seil, waffe, pistole, gewehr, *klinge, *klingen, messer`,

  chest: `brust, brustkorb*, brustbein, brustbereich, herzgegend, brustseite`,
  pain: `
    *schmerz*, weh, druck, druckgefühl, drückt, drücken, eng, enge, engegefühl, stechen*, sticht
    stiche, brennt, brennen, schnürt, zugeschnürt, eingeschnürt, krampf*, ziehen, schraubstock
    beklemm*, elefant, *presst, *pressen, *quetscht, *drückt, *drücken, reißen*`,
  limb: `arm, bein, gesicht, *hälfte, seite, körperseite, linke|rechte hand`,
  dependant: `
    kind, kleinkind, baby, säugling, sohn, tochter, kleine, kleiner, kleinen, enkel*, nichte
    neffe, *jährige, *jähriger, *jähriges, hund, hündin, welpe, katze, kater, kinder, zwerg
    dackel, labrador`,
  swallowed: `
    *schluckt, schluck, *getrunken, *gegessen, *gefressen, *gekaut, zerkaut, *gelutscht, *geleckt
    genuckelt, zerbissen, *gebissen, im_mund, in_den_mund, genippt, trank, frisst, kaut`,
  liquid: `
    *liquid*, nikotinshot*, nikotinbase, nikotinlösung, *flüssigkeit, nachfüll*, nikotinsalz`,
  nicotine: `
    @liquid, nikotin*, zigarette*, kippe*, *stummel*, *tabak, snus, *pflaster, pouch*, pod, pods
    vape, heets, nicorette, aschenbecher, *sticks, elfbar*, snus*, velo, zyn, asche`,
  hookah: `shisha*, wasserpfeife*, kohle_an, kohlen, schischa*`,
  vomiting: `
    erbrech*, erbricht, erbrochen, übergeb*, übergibt, kotze, kotzt, gekotzt, am_kotzen, kotz`,
  poisoned: `
    @vomiting, schwindel*, schwindlig, *übel, übelkeit, verwirrt, benommen, blass, *bleich
    herzrasen, herz_rast, kaltschweiß*, kalter|kalten schweiß, mir|ihm|ihr .. schlecht, dreht_sich
    apathisch, sabbert, sabber*`,
  longAgo: `
    vor .. jahren|jahr|monaten, früher !desto|umso|oder, damals, letztes|letzten jahr|winter|sommer, #year
    als teenager|jugendliche*|kind|raucher*, in meiner jugend, als ich .. geraucht|rauchte`,
  smoking: `
    *rauch, rauch*, geraucht, nichtrauch*, zigarette*, kippe, kippen, nikotin*, tabak, vape*
    dampf*, verlangen, schmacht, *entzug*, sucht*, rückfall, feuerzeug*, aschenbecher, shisha
    iqos`,
  common: `
    ich, mich, mir, mein*, der, die, das, den, dem, und, ist, sind, nicht, ein, eine, einen, zu
    mit, auf, für, von, habe, hat, bin, noch, nur, aber, wie, seit, nach, kein*, mehr, sie, er
    alles, wenn, sich, bei, heute, sein, grad, auch, schon, dass, oder, jetzt, nichts, immer`,
};
