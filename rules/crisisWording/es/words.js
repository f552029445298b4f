export const WORDS = {
  filler: `
    ya, muy, mucho, mucha, muchas, muchísimo, tan, tanto, solo, realmente, simplemente, bastante
    súper, casi, siempre, todavía, aún, también, bien, como, sinceramente, totalmente, demasiado
    medio, re`,
  negation: `no, nunca, jamás, ni, tampoco`,
  denial: `@negation, sin, nada_de, ningún, ninguna, cero, menos, no es que`,
  notDenial: `
    no solo, nunca ... tan|tanto|tanta|tantas|así|como_ahora|como_hoy, no hay nada que
    no tengo|queda nada por`,
  carrier: `
    me, tengo, tenido, he, siento, estoy, soy, quiero, quiera, voy, a, pienso, pensado, pensando
    en, de, ganas, intención, pensamientos, ideas, un, una, es, el, se, noto, hay, ese, esa`,
  denialAfter: `ya? desapareció|ha_desaparecido|se_fue|se_me_quitó|se_me_pasó|se_ha_ido`,
  conjunction: `y, desde, porque, cuando, sin`,
  newClause: `
    desde, y|$ !un|una|dolor*|falta|infarto*|ictus|tuve|tenía`,
  contrast: `pero, aunque, sino`,
  present: `ahora, hoy, ahorita, esta noche|mañana, de_repente, últimamente, anoche`,
  presentTense: `
    quiero|tengo|estoy|siento|pienso|puedo|llevo|sigo|voy|soy|necesito|aguanto|veo|espero|sé|ojalá
    está, tiene, duele, falta, cuesta, respira, reacciona, responde, quiere, dice`,
  ongoing: `
    ahora_mismo, otra_vez, de_nuevo, han|ha|he vuelto, volvieron, no para, no se me? quita|pasa`,

  end: `
    $, y, pero, ya, más, porque, estoy, no, me, hoy, esta, de_una, para_siempre, la_verdad, nunca
    si, todo
    perdón, ayuda, qué, ahora, mañana, jamás, estos, este, quiero, siento, tengo, por_favor, ni, o
    desde, últimamente, a_veces, aquí, acá, yo, nadie, nada, en_serio, de_verdad, jaja*`,
  want: `
    quiero, quisiera, quiere, quería, querría, ganas_de, deseo, deseos_de, gustaría, prefiero
    preferiría, necesito, merezco, impulso_de, impulsos_de, desearía, necesidad_de`,
  intend: `
    @want, voy|va a, pienso|pensando|pensado|pensé|pensar|piensa en?, decidido, decidí, intenté
    intentó, intentado, planeando, planeo, idea|plan|punto|habla de, amenaza con`,
  gone: `
    si yo? me? muero|muriera|muriese|desaparezco|desapareciera|faltara
    si|cuando yo? no estuviera|existiera|estoy|esté|estuviese
    estuviera|estar|estando muerto|muerta, si me voy|fuera|fuese @end, si no hubiera nacido
    si dejara de existir, cuando me haya ido, cuando yo? falte|me_muera, si yo? falto`,
  pills: `
    pastillas, píldoras, medicamentos, medicación, medicinas, paracetamol*, ibuprofeno*
    somníferos, tabletas, antidepresivos, ansiolíticos, calmantes, *zepam, alprazolam, insulina
    comprimidos, pastis, aspirinas
    champix, zyntabac, bupropión, vareniclina, citisina, todacitan, recigarum, tramadol, orfidal, trankimazin, rivotril, lexatin
    sertralina, mirtazapina, quetiapina, fluoxetina, amitriptilina, zolpidem, morfina`,
  height: `
    puente, azotea, balcón, ventana, edificio, acantilado, vías, tren, metro, terraza, tejado
    vacío, cornisa`,
  weapon: `soga, cuerda, pistola, arma, escopeta, cuchilla*, navaja, cuchillo`,

  chest: `pecho, tórax, esternón, torácico`,
  pain: `
    dolor*, duele, doliendo, presión, opresión, oprime, aprieta, apret*, aplast*, punzada*
    pinchazo*, arde, ardor, peso, quema, oprimido, cerrado, puntada*, elefante`,
  limb: `brazo, pierna, cara, lado, medio_cuerpo, mitad_del_cuerpo`,
  dependant: `
    bebé, beba, hijo, hija, hijit*, niño, niña, nene, nena, peque, pequeño, pequeña, nieto, nieta
    sobrin*, crío, cría, perro, perra, perrit*, cachorr*, gato, gata, gatit*, chiquit*`,
  swallowed: `
    trag*, =comió, comio, comido, bebió, bebido, =tomó, se_tomo, ha_tomado, chup*, mastic*, mordi*
    lami*, ingiri*, ingerido, en|a la boca, sorbo, =probó, comiendo, tomo`,
  liquid: `
    líquido*, eliquid, liquid, esencia, recarga, sales_de_nicotina, nicotina_líquida, recambio`,
  nicotine: `
    @liquid, nicotina, cigarr*, colilla*, tabaco, parche*, chicles, bolsita*, snus, pucho*, vape*
    cartucho*, pod, pods, cenicero, pitillo*, nicorette, heets`,
  hookah: `cachimba*, shisha*, narguil*, hookah, pipa_de_agua, carbones, arguile, sisha`,
  vomiting: `vomit*, devolviendo, arcadas`,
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
    paquete, calada*, estanco`,
  common: `
    yo, mi, mis, el, la, los, las, que, y, de, del, en, un, una, por, para, con, se, lo, le, al
    estoy, está, tengo, quiero, ya, pero, muy, más, todo, sin, solo, siento, nada
    no, me, es, puede, puedo, tiene, su`,
};
