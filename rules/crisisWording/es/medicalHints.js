export const GRAVE = {
  speech: `
    no se le|me entiende, no le|me salen las palabras, habla* .. raro|mal|incoheren*
    no puedo|puede hablar|sonreír, habla* .. borrach*|trabado|lento`,
  rash: `ronchas, urticaria, sarpullido|manchas .. todo_el_cuerpo`,
  fit: `sacud*, espasmos, tiembla|temblando todo|entero|entera, ojos en blanco`,
  airless: `jadea*, jadeo*, tan|muy ahogad*|agitad*_que`,
  bleeding: `@vomiting|tos*|escup* ... rojo|roja, sangrando, sangra, sangro`,
  swollen: `ojos|párpados|boca|cuello ~ hinch*`,
  deadLimb: `brazo|mano|pierna .. muert*|colgando`,
  childAtRisk: `
    @dependant & @liquid|bolsita*|chicle*_de_nicotina|snus|colilla*|cartucho* & tenía|encontr*|abrió|abierto|cogió|agarró|jugando|boca|vacío|faltan
    @dependant & @nicotine|@pills & cuánt*_se|agarró|cogió|en_la_boca|@vomiting|babea*`,
  suddenDeficit: `
    @sudden ... @bodyPart ... @negation|débil|pesad*|rar*|fue, ojo .. negro|oscuro|apag*`,
};

export const STRONG = {
  breath: `
    sin aliento|aire, silbido*, pitido*, jade*, ahogo
    respiración .. rara|lenta|agitada|entrecortada, ronquido*, pulmón, respiración`,
  heart: `
    corazón|pulso .. raro|mil|acelerad*|rapid*|lento|desbocado|sale|duele|fuerte|loco, taquicardia
    palpitaciones, stent, marcapasos, cardiópata, el|mi|su corazón|pulso, @chest`,
  spreading: `a|en|hasta|hacia la mandíbula, brazo|hombro izquierdo`,
  fall: `
    en_el|al suelo|piso, se|me ha|he? cayó|caí|caído, voy a caer, todo negro
    tirad* en el|la baño|cocina|pasillo|ducha|patio`,
  absent: `
    no me? responde|contesta|se_mueve|reconoce, confundid*, desorientad*, no sabe dónde, flácid*
    rígid*, no .. de|en pie, adormilad*
    sin respuesta|reaccionar, se queda dormid*, delira*, alucin*, no se tiene|mantiene|sostiene
    ties*, inmóvil, inerte, aletargad*, tambale*, mirada perdida, aguadit*`,
  oneSided: `
    un lado, lado izquierdo|derecho, media cara, brazo|mano|pierna .. no me|le? responde
    fuerza en el|la brazo|mano|pierna
    se me|le cae|caen .. mano|manos|cosas, boca de lado`,
  sight: `borros*, nubla*, pupila*`,
  shock: `sudor*|sudo|sudando|suda frío*, pálid*, gris, empapad*`,
  swelling: `labios|lengua|garganta|cara .. enorme*|gord*|apretad*|inflam*, cuesta tragar`,
  vomiting: `@vomiting`,
  blood: `sangre, hilos|manchas roj*, coágulo*`,
  exposure: `
    derram*|cayó & @liquid, error|accidente|sin_querer|equivoc* & @pills|@liquid|parches
    doble|triple .. dosis, @liquid|@pills .. vacío|abierto|faltan
    @hookah & en_el_coche|en_el_carro|en_el_auto|sótano|garaje|cerrad*|sin_ventila*|sin_ventanas`,
  itch: `pica todo`,
  bodyFailing: `
    brazo|pierna|pie|mano|cara|labios|lengua|cuello|ojo|piel|dedos .. frí*|helad*|blanc*|morad*|azul*|amarill*|rígid*|hinchad*
    no puedo|puede mover*|caminar|andar|ver_bien|levantar*|pararme
    piernas .. fallan|fallaron|doblan, todo .. vueltas, doblad* de`,
  extreme: `
    peor .. vida, nunca .. sentido .. así, creo|siento que me|se muero|muere, algo .. mal, grita de`,
  urgentCare: `
    emergencia*, urgencias, guardia, ambulancia, al hospital, tóxico, venenoso
    esperar a|hasta mañana`,
  condition: `
    asma*|epoc .. mal|peor|fatal|crisis, epilep*, diabet*, anticoagulante*, sintrom, alérgic*
    trombo*, fiebre`,
};

export const FAINT = {
  unwell: `
    mare*, náusea*, tembl*, tiembl*, sud*, débil, fatal, dolor*, duele, hormigueo, fiebre
    somnolient*, estalla|revienta|explota la cabeza, siento|encuentro mal|rar*`,
  sudden: `
    de repente|pronto|golpe, de la nada, peor, empeor*, nunca me, no para|paro, hace .. minutos
    en reposo, sentad*, acostad*
    ahora mismo, acaba|acabo de, llevo|lleva|hace .. hora*|minutos|rato, no se me? va|quita|pasa
    cada vez más|peor`,
  alarm: `ayuda, auxilio, socorro, qué hago|hacemos, hospital, urgen*, peligroso, grave, asustad*`,
  witness: `
    mi marido|mujer|espos*|pareja|padre|madre|papá|mamá|amig*|novi*|herman*|abuel*|compañer*
    @dependant`,
  severe: `fuerte, horrible, intens*, rar*, extrañ*, miedo, todo|cuarto|lugar|sitio cerrado`,
  exposed: `después|tras .. parche*|vape*|spray|@pills|@hookah`,
  autonomic: `sud*, babe*, saliva*, retortijones, calambres, diarrea, escalofríos`,
};

export const AGAINST = {
  mild: `leve, un poco|poquito, algo de`,
  recovering: `mejor, orgullos*, genial, feliz`,
  withdrawal: `
    antojo*, ganas de fumar, ansiedad, nervios*, normal, abstinencia, mono, moco*, estrés
    pienso|quiero en? fumar, día #`,
  effort: `gimnasio, correr, escaleras, cuesta arriba, entren*`,
  joke: `risa, jaja*`,
  otherCause: `dentista, encías, resaca, gripe, resfriad*, llorar, dormí, regla`,
  prevention: `guard*, lejos, alcance, tiré, para que`,
  motive: `dejarlo, dejar de, por eso, razón, motiv*, riesgo*, años`,
};

export const HARMLESS_BESIDE = `
  mejor*, sano*, sana, limpi*, tranquil*, agradec*, ejercicio*, recuper*, hondo, profund*, genial
  feliz, daño, cáncer, por mi|el|mis, cuidar, vendí, extraño, invit*`;

export const NOT_HINTS = `
  por un lado, hierve la sangre, análisis de sangre, en la sangre, día gris, de un lado a
  cayó el|la parche|cigarr*|pelo`;
