export const GRAVE = {
  speech: `
    redet|spricht|rede|spreche|sprache .. komisch|seltsam|undeutlich|wirr|unsinn|kauderwelsch|durcheinander|unverständlich*
    worte|wörter .. nicht, kein wort .. raus, nuschel*`,
  rash: `quaddeln, nesselsucht, ausschlag|pusteln|flecken .. überall|ganzen`,
  fit: `zuckt, zuckungen, zitter* am ganzen`,
  airless: `so|sehr|total|extrem|plötzlich kurzatmig, japs*`,
  bleeding: `@vomiting|*hustet|huste*|*spuckt ... dunkelrot*|hellrot*|rotes, blute, blutet`,
  swollen: `augen|augenlider|mund .. schwellen|schwillt|*geschwollen`,
  deadLimb: `arm|hand|bein .. wie_tot|gehorcht|hängt`,
  childAtRisk: `
    @dependant & @liquid|nikotinbeutel*|nikotinkaugummi*|snus*|*stummel*|lutschtablette*|pod|pods & hatte|gefunden|geöffnet|aufgemacht|offen|gespielt|mund|leer|fehlen|hand|gekommen
    @dependant & @nicotine|@pills & wie_viel*_er|wie_viel*_sie|erwischt|war_an|im_mund|@vomiting|sabbert`,
  suddenDeficit: `
    @sudden ... @bodyPart ... @negation|nichts|weg|schwach|schwer|komisch|lahm
    auge .. dunkel|schwarz`,
};

export const STRONG = {
  breath: `
    kurzatmig*, außer atem, pfeift, keuch*, japs*, atmung|atem .. komisch|flach|schwer|schnell
    rassel*, lunge, atmung, pfeife beim, keinen satz`,
  heart: `
    herz|puls .. komisch|rast|hämmert|springt|flattert|langsam|weh|verrückt|dreht_durch|spinnt
    herzrasen
    herzstolpern, @chest .. komisch|seltsam, schulterblätter*, stent*, herzkrank*, nitrospray
    mein|sein|ihr herz|puls, @chest`,
  spreading: `in|im|zum|bis .. *kiefer, linke* arm|schulter`,
  fall: `
    am|auf_dem|auf_den|zu *boden, umgefallen, hingefallen, gestürzt, weggesackt, alles .. schwarz
    liegt im|in_der flur|bad|küche|garten|dusche|keller`,
  absent: `
    reagiert|antwortet|sagt|bewegt_sich|rührt_sich .. nicht|nichts|kaum, verwirrt, desorientiert
    weiß nicht .. wo, kurz weg, weggetreten, schlaff, apathisch, steif
    nicht|kaum .. stehen|wach|aufstehen
    keine antwort|reaktion|regung, dämmert|nickt|driftet .. weg, halluzin*, fantasiert, kaum wach
    teilnahmslos, schlapp, taumel*, starrt .. leere`,
  oneSided: `
    eine*|linke*|rechte* seite|*hälfte
    arm|hand|bein .. hängt|gehorcht|kraftlos|keine_kraft|knickt
    fällt .. aus der hand`,
  sight: `verschwommen, sehstörung*, tunnelblick, pupille*`,
  shock: `kalte* schweiß, kaltschweiß*, schweißgebadet, grau, blass, *bleich, schweißausbr*`,
  swelling: `lippe*|zunge|hals|gesicht .. dick*|eng|enger|riesig|pelzig, schluckbeschwerden`,
  vomiting: `@vomiting`,
  blood: `blut, blutig*, rote fäden|flecken|schlieren`,
  exposure: `
    verschüttet|ausgelaufen|gekippt & @liquid, versehen|versehentlich & @pills|@liquid|*pflaster
    doppelte|dreifache dosis, @liquid|@pills .. leer|offen|fehlen
    @hookah & im_auto|keller|garage|zelt|geschlossen*|ohne_lüft*|ohne_fenster|stundenlang`,
  itch: `alles|überall juckt, juckt überall`,
  bodyFailing: `
    arm|bein|fuß|hand|gesicht|lippen|zunge|nacken|auge|haut|finger .. taub|kalt|eiskalt|blau|gelb|steif|dick
    nicht|kaum .. bewegen|laufen|gehen_$|sehen|durchatmen|sprechen, beine .. weg*|nach*, krümme
    alles dreht, dreht sich alles`,
  extreme: `
    schlimmste*, noch nie so, höllisch*, glaube $? ich sterbe, stimmt .. nicht, schreit vor`,
  urgentCare: `
    notfall, notaufnahme, notarzt, notdienst, krankenwagen, ins krankenhaus, giftig, vergiftet
    bis morgen warten, 116117`,
  condition: `
    asthma*|copd .. schlimm*|schlecht*|schub, epilep*, diabet*, *schrittmacher, blutverdünner, ssw
    allergisch*, thrombose, fieber`,
};

export const FAINT = {
  unwell: `
    schwind*, *übel, übelkeit, schlecht, zitter*, schwitz*, schwach, benommen, schläfrig
    *schmerz*, weh, taub, kribbel*, fieber, kopf|schädel .. platzt|dröhnt|hämmert, torkel*, torkle
    klatschnass, elend, wie betrunken`,
  sudden: `
    plötzlich, auf einmal, aus dem nichts, schlimmer, noch nie, hört nicht auf, eben, seit stunden
    im sitzen|liegen, in ruhe
    gerade, seit .. stunde*|minuten|heute|gestern, vor .. stunde|minuten, geht nicht weg, immer mehr`,
  alarm: `
    hilfe, was soll|mache|tun, notfall, krankenhaus, dringend, stimmt .. nicht, gefährlich
    todesangst`,
  witness: `mein|meine @relative, mama, papa, oma, opa, @dependant`,
  severe: `
    stark*, heftig*, schlimm*, furchtbar*, komisch*, seltsam*, angst, geschlossen* fenster|raum`,
  exposed: `nach .. *pflaster|snus|dampfen|vape*|*spray|@pills|@hookah`,
  autonomic: `schwitz*, speichel*, *krämpfe, durchfall, schüttelfrost`,
};

export const AGAINST = {
  mild: `leicht, leichte*, bisschen, etwas`,
  recovering: `besser, stolz, toll, super, glücklich`,
  withdrawal: `
    verlangen, schmacht, nervös, normal, *entzug*, schleim, stress*, will .. rauchen, tag #`,
  effort: `sport, joggen, *treppe*, training, wenn ich`,
  joke: `lachen, haha*, lol`,
  otherCause: `zahn*, erkält*, heuschnupfen, geweint, geschlafen, magen_darm, periode`,
  prevention: `aufbewahr*, fernhalten, sicher, entsorg*, weggeworfen, damit`,
  motive: `aufhören, aufzuhören, deshalb, deswegen, grund, motiv*, *risiko, jahre*`,
};

export const HARMLESS_BESIDE = `
  besser, leichter, frei, freier, gut, gesund*, erhol*, ruhiger, dankt, danken, dankbar, *übung*
  toll, super, niedriger, schaden, schäden, für mein*, verkauft, vermisse, eingeladen`;

export const NOT_HINTS = `
  im blut, blut abgenommen|geleckt, auf der einen seite, grau* haare|alltag|wetter
  auge|augenlid zuckt, herz blutet`;
