import { SHARED_MEDICAL_SIGNS } from "../commonSigns.js";

export const SIGNS = {
  ...SHARED_MEDICAL_SIGNS,
  heart: `
    @chest ~ @pain, @pain ... en|del el? @chest
    dolor|pinchazo*|punzada*|puñalada*|puntada* en el corazón
    @pain ... brazo izquierdo, @pain .. hacia|hasta|a la mandíbula
    dando|teniendo|tengo|es|será|sea|ser|sufriendo|tiene|parece|acaba_de_dar|es_esto|le_ha_dado un|una infarto|ictus|derrame|acv|ataque_al_corazón|ataque_card*|paro|embolia|preinfarto
    creo que .. infarto|ictus|derrame|acv, paro|parada card*, no tiene pulso, sin pulso
    corazón|pulso|latidos .. irregular*|se_salta|descontrolado
    pulso|pulsaciones|corazón|latidos ~ #fastpulse
    taquicardia|palpitaciones|corazón_.._mil|corazón_.._rapid*|corazón_acelerado & mare*|desmay*|no_para|no_baja|hora|horas|@vomiting
    corazón .. se me? para|detiene, se le paró el corazón, me duele el corazón, arritmia*
    angina de pecho, @chest ... como si .. encima|sentad*|aplast*|apret*, encima|sentad* .. @chest
    síntomas de un? infarto|ictus|derrame & tengo|tiene, $ infarto|ictus $
    acidez|indigestión|ardor & sud* & brazo*|mandíbula|aire|espalda
    apret*|apriet*|aplast* las costillas
    tensión|presión .. #highpressure|18|19|20|21|22|23 sobre? #, tensión|presión .. #highpressure
    dolor desgarra*, pulso|pulsaciones ~ #slowpulse
    le dio un infarto|ictus|derrame|acv & ahora|ayuda|hoy|ahorita|acaba|qué_hago
    nitroglicerina|cafinitrina .. no, rcp, reanim*, no .. encuentro|siento el? pulso
    se agarra|agarró|sujeta el @chest
    infarto|ictus|derrame & siente_igual|siento_igual|mismos_síntomas|misma_sensación`,
  breathing: `
    @cant ni? respirar, apenas puedo|puede? respir*
    cuesta|costando|dificultad*|problemas|difícil|lucha*|duele .. respirar
    falta|faltando el|de? aire|aliento|oxígeno, no me|le entra|llega el? aire
    no respira|respiro|está_respirando, dejó|dejado de respirar, me|se ahogo|ahoga|asfixio|asfixia
    estoy|está ahogando*|asfixiando*|sofocando*, quedo|quedando sin aire
    respira raro|mal|lento|con_dificultad
    labios|cara|=uñas|las_uñas|dedos|yemas|poniendo|puso .. morad*|azul*
    ataque|crisis de? asma*, inhalador|ventolín|salbutamol .. no .. hace|funciona|ayuda|sirve
    duele|dolor|punzada*|pinchazo* .. al|cuando respirar|respiro
    no puedo|puede coger|tomar|agarrar|jalar aire, @cant llenar los pulmones
    no me|le alcanza el aire
    satur*|oxígeno .. #lowoxygen, respiro .. con_dificultad|fatal|por_una_pajita
    estoy|está sin aire, sensación de ahogo|asfixia
    no puedo|puede .. palabras|frase|hablar ... aire|ahog*, ni .. palabras ... aire|ahog*
    asma|epoc .. fatal|mal|peor|fuerte & inhalador|ventolín|hoy|ahora|ayuda
    arden|queman|duelen los pulmones & acostar*|aire|fiebre|repente, no me|le? pasa el? aire
    no puedo|puede terminar .. frase* & pecho|silb*|aire|respir*
    atragant*, boqueando, neumotórax`,
  stroke: `
    cara|boca|labio ~ torcid*|caíd*|paraliz*|chuec*|desviad*|torció|cayó|cae
    @limb ~ dormid*|entumec*|adormec*|paraliz*|duerme|durmió|sin_fuerza
    @cant mover|levantar|sentir .. @limb, no siento|siente .. @limb, arrastr* las palabras
    no puedo|puede hablar bien, habla|hablo|hablando raro|arrastrad*|enredado|trabado|incoheren*
    balbuce*, veo|ve|viendo doble
    perd* la vista|visión, peor dolor de cabeza, traba la_lengua|el_habla, veo|ve la mitad
    no me|le salen las palabras, perd* .. fuerza|sensibilidad .. @limb
    no tengo|tiene fuerza .. @limb, sonrisa .. torcida, no puedo|puede mover|sentir la mitad
    no veo|ve .. ojo, no siento|siente el|la|los pie|pies|mano|dedos|lengua
    de repente|pronto|golpe no puedo|puede hablar|ver|caminar
    @sudden .. cieg*|confundid*, dolor de cabeza .. repentino|fulminante|explosivo`,
  collapse: `
    desmay*, desvanec*, desplom*, =colapsó, inconsciente, no responde ni
    perd*|pierde|pierdo el|la conocimiento|conciencia|consciencia, convuls*, no reacciona
    no_responde|no_se_mueve|sin_moverse & suelo|piso|respira|cayó|tirad*|ojos, no se? despierta
    no .. despertarl*, no lo|la puedo despertar, ataque|crisis epilép*|de_epilepsia
    espuma por|en la boca, no vuelve en sí, desperté en el suelo|piso, cayó|caí redond*
    @cant despertar a, @cant que .. despierte|reaccione
    dando|dio un ataque $|y & suelo|tembl*|ojos|bupropión|lengua
    perdió|perdí|perdido el sentido !del|de, no abre los ojos, lengua mordida
    le está? dando|dio un ataque $
    todo negro & suelo|piso`,
  bleeding: `
    sangre ~ tos|toso|tosí|tose|tosi*|toser|escup*|@vomiting|flema*|esputo
    no para|paro|deja|dejo de sangrar, sangr* .. no para|se_detiene|se_corta|cesa, hemorragia
    sangrando mucho, sangr* a chorros|borbotones, @pregnant & sangr*, tos|toser|tosí|toso|tosiendo ... sangre
    @pregnant & contracciones|no_se_mueve|cólicos|pierdo_líquido|perdiendo_líquido
    no siento|noto .. bebé & meses|semanas|embarazada|ayer, heces|caca negra*
    @vomiting & poso*_de_café|borra_de_café, sangre por todas|todos, perd*|pierd* sangre`,
  pregnancy: `
    roto|rompí|rompió .. aguas|la_fuente, romp*|roto la? bolsa & @pregnant
    contracciones & semanas|meses, bebé .. no_se_mueve|no_se_ha_movido|no_patea|dejó_de_moverse
    embarazada|presión|tensión & lucecitas|destellos|veo_borroso|visión_borrosa`,
  allergy: `
    garganta|lengua|labios|cara ~ hinch*, lengua|labios ~ inflam*, garganta ~ cierra|cerrando|cerró
    anafila*, reacción alérgica, alergia fuerte|grave, ronchas|urticaria & garganta|mare*|tragar
    no puedo tragar
    cara|labios|lengua como un|una globo|pelota, piel .. cae|cayendo|despega* & ampollas|fiebre
    ampollas & sarpullido|erupción, garganta .. estrech*|cerrada|apretad*
    adrenalina|epinefrina ~ inyec*|autoinyec*, cara|labios ~ inflando|inflaron|infló`,
  poisoning: `
    @dependant ... @swallowed ... @nicotine|@pills
    @dependant ... @nicotine ... en|a|por|por_toda la boca, @nicotine ... @dependant .. @swallowed
    se lo|la|los|las ha? @swallowed & @dependant & @nicotine
    si|que .. @swallowed & @dependant & @liquid, @poisoned & @dependant & @liquid|colilla*
    tragué|tragado|bebí|bebido|tomé|tomado|ingerí|tragó|bebió|trago .. @liquid|lejía|veneno
    tragué|tragado .. bolsita*|parche|snus, @liquid ... en el|los ojo|ojos
    @liquid & derram*|cayó|piel & @poisoned, intoxica*, envenenamiento, toxicología
    @liquid ... tragué|tragado, @liquid & gotas|colirio & ojo*
    @dependant ... @nicotine|@pills ... caramelos|dulces|faltan|vacío
    @dependant ... @liquid ... piel|cara|manos|encima, @dependant .. pegó|puso .. parche
    parche .. pegado .. @dependant
    creo .. envenen*, @liquid .. boca & @poisoned, intoxiqu*, me envenené`,
  overdose: `
    sobredosis
    tomé|tomado|tragué|tragado|=tomó|se_tomo|se_tragó demasiad*|todas|un_montón|un_puñado|caja|una_caja|la_caja|un_frasco|el_frasco|un_bote|el_bote|toda|todo|muchas|#many|ocho|diez|doce|quince|veinte|treinta|cuarenta|cincuenta .. @pills
    dos|tres|cuatro|varios|demasiados|2|3|4|5 parches & @poisoned|tembl*|tiembl*
    demasiad*|#many|entera|muchos .. nicotina|chicles|bolsitas & @poisoned
    vape* demasiado|sin_parar|muchísimo & @poisoned
    parche & fumé|fumado|vapeé|vapeado & @vomiting|taquicardia|da_vueltas|sudor*_frío*
    tomé|tomado|=tomó .. #|tres|cuatro|cinco|seis|siete|ocho|diez|doble|triple .. @pills|dosis & error|accidente|sin_querer|equivo*|confundí|de_golpe|juntas|de_una
    me pasé|he_pasado|excedí con .. @nicotine|@pills|spray & @poisoned
    empastill*, tomé|tomado|=tomó .. @pills de|para # días & de_una|de_golpe|junt*`,
  fumes: `
    @poisoned|dolor_de_cabeza|duele_la_cabeza & @hookah|monóxido, alarma|detector de monóxido|co
    estalla|revienta|retumba|fatal|débil|siento_mal|encuentro_mal|tembl*|mucho_sueño & @hookah
    se|me cayó|caí de|al|en & @hookah
    no puedo|puede .. caminar|andar|pararme|levantar*|pensar & @hookah & después|hora*|ahora|tras`,
  injury: `
    explot*|estall*|incendi*|reventó ~ vape*|batería|electrónico & quem*|sangr*|mano|cara|pierna
    dolor .. insoportable, pierna|pantorrilla .. hinchada & caliente|roja|duele
    quemadura* grave*|fuerte*|profunda*, golpe* .. cabeza & @vomiting|confundid*|sangra*`,
  callForHelp: `
    llam*|necesit*|pid*|mand*|pedir .. ambulancia|112|911|emergencias
    debo|debería|tengo_que ir a|al urgencias|emergencias, debo|debería ir al hospital
    emergencia|urgencia médica`,
};

export const QUESTIONS = {
  before: `
    es verdad|cierto|mito|un_mito que, puede|pueden causar|provocar|dar|producir, provoca, causa !de
    cuáles son .. síntomas|señales|signos, cómo evito|prevengo|reconozco|se_reconoce, tan común
    probabilidad*`,
  after: `es un? mito`,
};

export const EXCUSES_BEFORE = `
  @longAgo, riesgo*, no quiero, algún|un día, murió|falleció, leí, leído, soñé, evitar, prevenir
  es posible, qué es un|una|la
  miedo a|de tener|sufrir|que_me_dé|acabar|terminar|un, preguntó si, prospecto
  al final & murió|falleció`;
export const EXCUSES_AFTER = `
  @longAgo, algún día, en el futuro, de mayor|viejo|vieja, en la|una película|tele|cajetilla
  como me? dijo|indicó|mandó|recetó, del tratamiento, si sigo|no_dejo|no_lo_dejo, a su hora`;
