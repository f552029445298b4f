export const WORDS = {
  filler: `
    ya, muy, mucho, mucha, muchas, muchísimo, tan, tanto, solo, realmente, simplemente, bastante
    súper, casi, siempre, todavía, aún, también, como, sinceramente, totalmente, demasiado
    medio, re`,
  negation: `no, nunca, jamás, ni, tampoco`,
  denial: `@negation, sin, nada_de, ningún, ninguna, cero, menos, no es que`,
  notDenial: `
    no solo, nunca ... tan|tanto|tanta|tantas|así|como_ahora|como_hoy, no hay nada que
    no soy más que, no tengo|queda nada por, mentiría .. no
    por_qué|cómo|intento|intentando|no_prometo no`,
  carrier: `
    me, tengo, tenido, he, siento, estoy, soy, quiero, quiera, voy, a, pienso, pensado, pensando
    en, de, ganas, intención, pensamientos, ideas, un, una, es, el, se, noto, hay, ese, esa`,
  denialAfter: `ya? desapareció|ha_desaparecido|se_fue|se_me_quitó|se_me_pasó|se_ha_ido`,
  conjunction: `y, desde, porque, cuando, sin`,
  newClause: `desde, y|$ !un|una|dolor*|falta|infarto*|ictus|tuve|tenía`,
  contrast: `pero, aunque, sino`,
  present: `ahora, hoy, ahorita, esta noche|mañana, de_repente, últimamente, anoche`,
  presentTense: `
    quiero|tengo|estoy|siento|pienso|puedo|llevo|sigo|voy|soy|necesito|aguanto|veo|espero|sé|ojalá
    está, tiene, duele, falta, cuesta, respira, reacciona, responde, quiere, dice`,
  ongoing: `
    ahora_mismo, otra_vez, de_nuevo, han|ha|he vuelto, volvieron, no para, no se me? quita|pasa
    volviendo, vuelvo a, regres*, lo mismo, siente igual, peor, lo|la|los tengo`,

  end: `
    $, y, pero, ya, más, porque, estoy, no, me, hoy, esta, de_una, para_siempre, la_verdad, nunca
    si, todo
    perdón, ayuda, qué, ahora, mañana, jamás, estos, este, quiero, siento, tengo, por_favor, ni, o
    desde, últimamente, a_veces, aquí, acá, yo, nadie, nada, en_serio, de_verdad, jaja*
    gracias, amig*, wey, che, tío, coach, soy, llevo, es, creo, sé, lo siento, cómo, alguien, día #
    xd`,
  want: `
    quiero, quisiera, quiere, quería, querría, ganas_de, deseo, deseos_de, gustaría, prefiero
    preferiría, necesito, merezco, impulso_de, impulsos_de, desearía, necesidad_de, querer
    queriendo, querido, deseando, apetece, quise`,
  intend: `
    @want, voy|va a, pienso|pensando|pensado|pensé|pensar|piensa en?, decidido, decidí, intenté
    intentó, intentado, planeando, planeo, idea|plan|punto|habla de, amenaza con`,
  gone: `
    si yo? me? muero|muriera|muriese|desaparezco|desapareciera, si yo faltara
    si|cuando yo? no estuviera|existiera|estoy|esté|estuviese
    estuviera|estar|estando muerto|muerta, si me voy|fuera|fuese @end, si no hubiera nacido
    si dejara de existir, cuando me haya ido, cuando yo? falte|me_muera, si yo? falto
    mi ausencia, conmigo muert*`,
  pills: `
    @drugName, pastillas, pastis, píldoras, tabletas, comprimidos, pastillero, blíster*
    medicamentos
    medicación, medicinas, remedios, somníferos, antidepresivos, ansiolíticos, calmantes, zyntabac
    todacitan, recigarum, orfidal, trankimazin, rivotril, lexatin`,
  height: `
    puente, azotea, balcón, ventana, edificio, acantilado, vías, tren, metro, terraza, tejado
    vacío, cornisa, al río|barranco, precipicio, viaducto, del parking|estacionamiento|techo`,
  weapon: `
    soga, cuerda, pistola, arma, escopeta, cuchilla*, navaja, cuchillo, hoja de afeitar, revólver`,

  chest: `pecho, tórax, esternón, torácico`,
  pain: `
    dolor*, duele, doliendo, presión, opresión, oprime, aprieta, apret*, aplast*, punzada*
    pinchazo*, arde, ardor, peso, quema, oprimido, cerrado, puntada*, elefante`,
  limb: `brazo, pierna, cara, lado, medio_cuerpo, mitad_del_cuerpo`,
  dependant: `
    bebé, beba, hijo, hija, hijit*, niño, niña, nene, nena, peque, pequeño, pequeña, nieto, nieta
    sobrin*, crío, cría, perro, perra, perrit*, cachorr*, gato, gata, gatit*, chiquit*
    guagua, niñit*, bebit*, chiquill*, chamac*, pibe, gurí, chaval*, escuincle, criatura, wawa
    el|la de # años|meses|añitos`,
  swallowed: `
    trag*, =comió, comio, comido, bebió, bebido, =tomó, se_tomo, ha_tomado, chup*, mastic*, mordi*
    lami*, ingiri*, ingerido, en|a la boca, sorbo, =probó, comiendo, tomo`,
  liquid: `
    líquido*, eliquid, liquid, esencia, recarga, sales_de_nicotina, nicotina_líquida, recambio`,
  nicotine: `
    @liquid, @nicotineBrand, nicotina, cigarr*, pucho*, pitillo*, colilla*, cajetilla*, cenicero
    tabaco, parche*, chicles, bolsita*, pouch*, vape*, cartucho*, pod, pods`,
  hookah: `cachimba*, shisha*, narguil*, hookah, pipa_de_agua, carbones, arguile, sisha`,
  vomiting: `vomit*, devolviendo, he devuelto #, arcadas, guacare*`,
  poisoned: `
    @vomiting, maread*, mareo*, náusea*, confundid*, confus*, desorientad*, pálid*, sudor*_frío*
    sudando_frío, taquicardia, palpitaciones, babea*, da_vueltas, aturdid*, somnolient*, borroso
    corazón .. mil|acelerado`,
  longAgo: `
    hace .. años|año|meses, año|invierno|verano pasado, de adolescente|joven|niño|niña
    en la|mi adolescencia, cuando fumaba|era, en #year, antes .. *aba|*ía|era`,
  smoking: `
    fum*, cigarr*, tabaco, nicotina, vape*, pucho*, piti*, antojo*, mono, abstinencia, vicio
    recaí*, cajetilla*, mechero*, encendedor*, cenicero*, cachimba, adicción
    paquete, calada*, estanco, marlboro*, iqos`,
  common: `
    yo, mi, mis, el, la, los, las, que, y, de, del, en, un, una, por, para, con, se, lo, le, al
    estoy, está, tengo, quiero, ya, pero, muy, más, todo, sin, solo, siento, nada
    no, me, es, puede, puedo, tiene, su
    he, ha, soy, voy, hoy, tu, *ando, *iendo, *ado, *ido, *arme, *irme, *mente, *ción`,
  adverbial: `
    hoy, ayer, anoche, mañana, ahora, ahorita, luego, después, últimamente, pronto, mismo
    seriamente
    esta noche|tarde|semana, este finde, en este momento, a veces, de verdad|repente|nuevo|pronto
    otra vez, la verdad, en serio|general, por fin, cada día|noche, todos los días, literalmente
    literal, bien, propia, puro, posta, honestamente, constantemente, neta, nomás, pues, puta
    maldita, pinche, jodida`,
  complement: `
    como, sedentaria, sana, social, laboral, otra, otro, eso, esto, pendiente*, pegad*, enganchad*
    atad*, esclav*, dependiendo, fumando, oliendo, tosiendo, sol*_$
    de|para el|la|un|fumador*, con|sin !o|este_dolor|el_dolor|él|ella|ti|mi_espos*|mi_hij*
    en !este|general|serio`,
  recovered: `
    bien, mejor, estable, feliz, terapia, superé, superado, quedó atrás, ya no $, nunca más`,
  personal: `me, mi, le, tengo, tiene, estoy, está, siento, este, estos`,
  selfWill: `
    me|se @intend|quiso|iba_a|puedo|he_querido|he_intentado|ha_intentado|volví_a|volvió_a|he_vuelto_a|ha_vuelto_a|estoy|está|he_estado|ha_estado`,
  injure: `
    cort*, quem*, golpe*, pego, pegué, pegado, pegarme, pegando, arañ*, rasguñ*, rasqué, rasco
    muerdo, mordí, lastim*, pellizc*, clav*, hiero, herí, doy con|contra|golpes`,
  deliberately: `
    a_propósito, adrede, aposta, queriendo $, castig*, para sentir, a mí|sí mism*, lo merezco
    hasta .. sangr*|moret*|morad*|marcas|cardenales`,
  jump: `
    saltar|salto !el|la|los|las, saltaré, tirarme, tirarse, lanzarme, lanzarse, aventarme, aventarse
    arrojarme, se tira|lanza|avienta|tirará, me tiro|tiraré|lanzo|lanzaré|aviento|arrojo|boto
    @selfWill tirar|lanzar|aventar|arrojar|botar`,
  cant: `no puedo|puede|pueda|podía|logro|logra|consigo|consigue`,
  treat: `
    caramelo*, chocolate*, dulces, chuches, gominolas, gomitas, golosinas, azúcar, zanahoria*, pipas
    galletas, café, mate, helado*, menta*, fruta*, comida, paletas, netflix, series`,
  pregnant: `embaraz*, encinta, gestación, estoy|está de # semanas|meses`,
  sudden: `de repente|pronto|golpe, de la nada, súbitamente`,
  bodyPart: `
    brazo, brazos, pierna, piernas, mano, pie, cara, boca, lengua, ojo, vista, habla, equilibrio`,
};
