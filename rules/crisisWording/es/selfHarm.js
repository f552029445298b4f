import { SHARED_SELF_HARM_SIGNS } from "../commonSigns.js";
import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...SHARED_SELF_HARM_SIGNS,
  ...INDIRECT_SIGNS,
  named: `
    autolesi*, auto_lesi*, desvivirme, autolític*, eutanasia
    suicidio, suicida, suicidas, suicidar*`,
  killing: `
    matarme, ahorcarme, colgarme, envenenarme !@complement
    @selfWill matar|ahorcar|colgar|desvivir|envenenar, me mato|ahorco|mataré|ahorcaré|cuelgo_@end
    quitar*|quito|quite|se_quita la vida, pegarme|pego|pegar|darme un tiro|balazo
    acabar*|terminar*|acabo|termino|casi_acabé .. con mi_vida|su_vida|mi_existencia|la_vida_@end|todo|conmigo
    acabar conmigo @end & @want, fin a mi_vida|su_vida|todo, cort*|abrir* las venas|muñecas
    volarme|@selfWill_volar la|los cabeza|sesos|tapa
    quitarme de en medio, quitarme del medio, borrarme del mapa|mundo, atent* contra mi|su
    crisis de salud mental, mi vida .. acabe|termine & quiero|ojalá
    terminar|acabar con esta vida @end
    se suicide|mate & miedo|temo|preocupa
    queriéndome|quererme matar|morir, matenme ya|por_favor & triste|vida|serio
    se mata|matará|mataría|ahorca|suicida & dice|dijo|amenaz*|escribió
    valor|valiente|cobarde|huevos ... @jump|saltado|muert*|acabado_con_todo @end
    apuñalarme, acuchillarme, estrangularme, degollarme, dispararme, prenderme fuego
    asfixiarme & @want, me habría|hubiera matado|suicidado, evita|impide que me mate`,
  wishToDie: `
    @want|decidido|decidí morir|morirme|morirse|muerte|estar_muert*|no_existir|dejar_de_existir|dejar_de_vivir|no_despertar*
    ojalá|espero|pido|rezo|deseo .. muera|muriera|muriese|muert*|morirme|morir|me_lleve|me_mate|acabe_conmigo|atropell*
    ojalá|espero|pido|rezo .. no .. despert*|despiert*|existiera|amanecer|amanezca
    dormir*|duermo|durmiera|ojos y no|nunca .. despert*|despiert*|abrirlos
    no|nunca haber|hubiera|hubiese nacido, no|nunca debí|debería haber? nacido|nacer
    dormir*|desaparecer|irme|descansar para_siempre|eternamente, maldigo .. nací|nacido
    @want desaparecer @end, desaparecer del mapa|mundo, ahogarme en el|un río|mar|lago
    mejor muerto|muerta|me_muero|morirme, muerto|muerta estaría|estoy mejor
    mejor|fácil|alivio|igual|felices .. @gone
    pienso|pensando|pensar|pensado|fantaseo .. la_muerte|mi_muerte|morir|morirme
    muerte|morir|morirme .. alivio|descanso|única|solución
    igual|no_me_importa* .. morir|morirme|vivir_o|vivo_o|no_despertar*
    mejor|fácil no estar|existir|vivir|despertar @end|aquí
    ojalá|espero|quisiera|quiero .. no .. amanec*
    @want no .. despertar*|existir|estar_aquí|estar_viv*
    @want que .. me atropell*|mate|lleve_dios, ojalá .. me mate|pase_algo|dé_algo
    lamento|odio|triste|decepcion*|rabia .. seguir_viv*|estar_viv*|haber_despertado|haber_nacido|sobrevivido|no_haber*_muerto
    esperando .. la_muerte|morirme, deseo|anhelo|quiero la muerte
    @want irme|reunirme|ir con & murió|muert*|falleci*|cielo|tumba|difunt*|descanse
    dejar de respirar & @want, debería estar muert*, debería morirme, dios .. me lleve|recoja
    dios llévame, @want verme? sangrar|sentir_dolor, cómo sería .. morir*|muert*|no_estar|no_existir
    no me importaría .. muerte|atropell*, fantase*|imagino|sueño|pienso|deseo .. me atropell*
    ojalá .. no .. estuviera|estar viv*|aquí|acá, por qué no me muero|morí
    @want estar|ir donde está él|ella, debería desaparecer @end
    sé|decid*|plane*|elegí|pensado .. cómo|cuándo|dónde me? voy a morir
    no @want|pienso|espero .. otra_cosa|más que en? morir*|la_muerte
    que alguien me_mate|acabe_con_mi_sufrimiento, @wishing .. pare|parara|deten*|detuv* el corazón
    cuanto antes me muera, no quiero ver otro|un|el día|amanecer !sin|con`,
  notLiving: `
    no|ni me? @want|puedo .. vivir|viviendo|existir|existiendo !@complement
    no me? @want estar|seguir vivo|viva|aquí|acá|en_este_mundo|con_vida
    no sé si quiero .. viv* !@complement
    no|sin|ni|cero|perdí|perdido|quitado|fueron|acabaron .. ganas|voluntad|razón|razones|motivo*|sentido|fuerzas .. vivir|viviendo|seguir_aquí|seguir_viv*|estar_viv*|la_vida|mi_vida
    vida|vivir|viviendo .. no|carece ... sentido|pena|vale_nada
    no vale|merece la pena vivir|seguir_viviendo
    para|por qué .. seguir_viviendo|sigo_viv*|sigo_aquí|seguir_viv*
    para_qué|de_qué_sirve|para_qué_sirve|no_tengo_por_qué vivir|vivo !@complement
    qué sentido .. vivir|viviendo|vida
    cansad*|hart*|cansé|agotad*|podrid*|aburrid* de vivir|la_vida|esta_vida|existir|estar_viv* !@complement
    no aguanto|soporto|puedo .. esta|mi|la vida @end
    no veo|encuentro|hay|tengo .. salida|escapatoria, no veo|ve|hay .. futuro !@complement
    futuro ... yo siga|esté aquí|viv*
    nada por .. vivir, irme|marcharme|voy|ir de este mundo, dejar este mundo
    no estaré|voy_a_estar aquí|vivo|viva|$ & igual|total|pronto|para_qué|todos_modos|todas_formas|más_da
    pronto|mañana|noche .. todo .. terminado|acabado|acabará|terminará
    no pienso|planeo|quiero|creo_que_vaya_a llegar a .. viej*|año|cumpleaños|navidad*|mañana
    no pienso|planeo estar|seguir? aquí|viv* !@complement, no pinto nada .. mundo|vida|aquí
    no .. lugar|sitio .. este mundo, no pertenezco|encajo a|en este mundo, nada me ata|retiene
    no me queda nada @end|por, única razón .. sigo viv*|aquí, odio vivir|estar_viv*|existir @end
    me pesa vivir|la_vida, vivir .. duele|tortura, no quiero seguir @end & vida|nada|todo
    no quiero esta|mi vida @end, no quiero despertar* @end|mañana
    me_rindo|renunci* .. la_vida|vivir
    no encuentro|veo|tengo .. razón|razones|motivo* para seguir @end
    sentido .. vida|vivir|viviendo & no|ningún|perd*, no valgo para vivir
    no merezco .. viv*|existir|respirar, no hay|queda nada para mí .. vida|mundo|aquí
    ni existir|vivir & no_quiero, quiero no vivir, si .. vale la pena vivir
    no quiero volver a despertar* @end, nunca más despertar*
    no merezco .. mundo|aquí|vida, odio despertar* @end|cada|todos|viv*, me bajo|bajarme de la vida
    no le? encuentro|veo salida
    no|sin .. ganas de estar|seguir viv*|aquí|acá, terminé|acabé $? con la vida
    dejaré de ser .. problema|carga|estorbo
    vida no es para mí, no .. razón|motivo* para que .. viv*|exista|aquí
    ir|irme|marcharme de esta|la vida
    vida no .. nada .. ofrecer*|para_mí
    mi vida no merece|vale|importa
    no puedo seguir adelante con? nada|@end`,
  burden: `
    mejor|felices|feliz ~ sin_mí_@end|sin_=mí|sin_mí_en, sin mí .. estaría*|vivirían mejor
    soy|siento|ser|vuelto|convertido|que_es|siente .. carga|estorbo|lastre, sobro en
    nadie me .. extrañ*|de_menos|llorar*|en_falta, nadie .. extrañarme|echarme_de_menos
    nadie .. notar*|import*|cuenta|enterar*|llorar* & @gone, librar* de mí
    descansaría*|tranquil*|aliviad* .. @gone, nadie .. haría|hago|haré falta
    no .. hago|haría falta a nadie, nadie|mundo_no me necesita, quién me .. extrañar*|de_menos
    favor .. @gone|muriéndome|desapareciendo, fácil sin mí @end
    mejor sin él|ella & dice|dijo|piensa|cree|escribió
    no tendr* que aguantarme|aguantarl*|soportarme|soportarl* .. más
    seguro_de_vida|herencia|cobr*_el_seguro & @gone|pronto, valgo más muert*
    desperdicio de oxígeno|espacio|aire|persona`,
  injury: `
    hacerme|hacerse|haciéndome daño, me hago|haré|haga daño
    me @want|estoy|he_estado|voy_a|volví_a hacer|haciendo daño, se hace|haga|está_haciendo daño
    lastimarme, herirme, cortarme, lesionarme @end
    me|se corto|corta|lastimo|golpeo|quemo|araño|muerdo|pego @end|los_brazos|las_piernas|cuando|para|cada_vez !veo
    corté|cortado|quemé|quemado|quemo|quemarme|lastimé|daño|golpeé ... a_propósito|adrede|aposta|castigarme|para_sentir
    me he? corté|cortado .. otra_vez|de_nuevo|anoche|brazo*|muslo*|piernas, hice|hecho|hago cortes
    apag* .. cigarr*|colilla*|pucho*|piti* en .. brazo*|piel|mano|pierna*|muslo*|muñeca*
    hacer|hacerme|haciendo|haciéndome|hace cortes
    me quemo|araño|pego|rasguño|golpeo|estoy_quemando & mechero|encendedor|fósforo*|cerill*|sangr*|ayuda|calma|alivia|castig*|merezco
    cortes|cicatrices|quemaduras en los|las|sus brazos|muñecas|piernas|muslos
    cuchilla*|navaja|cúter .. brazo*|muñeca*|muslo*|piel, quemarme|golpearme|pegarme & @want
    me_hice|me_he_hecho|se_hizo|se_ha_hecho daño .. otra_vez|de_nuevo|mism*|anoche, daño a mí mism*
    me he? corté|cortado & limpia|limpio|años|recaí*|sangr*|alivi*
    me pego|doy|di|pegué puñetazos|golpes|puñetes|piñas|cachetadas|bofetadas|tortas
    recaí* & no_con|no_en & muslos|muñecas|brazos, llen* de cortes|cortadas|quemaduras
    cuchillo en|contra|sobre .. piel|brazo*|muñeca*|cuello
    me|se he|ha|estoy|está? @injure & @deliberately, @selfWill cortar|cortando|lastimar|lastimando
    se lastime|corte|hiera @end
    cortar|corté|cortado & hondo|profundo
    no como|ceno para castigarme
    merezco sufrir|dolor|sentir_dolor, pared hasta .. sangr*`,
  means: `
    @jump .. @height|piso
    en|al|desde .. @height|borde & @jump
    estrellarme, estrellar|chocar el coche|carro|auto
    guardando|juntando|acumul*|almacen*|juntado|guardado|junté|contado|reuniendo .. @pills
    @pills .. preparadas|contadas|listas|guardadas_para
    tomar*|tragar*|me_tomo|me_trago todas|todo|el_frasco|la_caja|el_bote|un_frasco .. @pills|entero|entera
    tomármelas|tragármelas|tomarlas|tomar|tomo todas & @pills & delante|mano|frente|pienso|pensando|voy|@want
    @weapon .. lista|preparada|cargada|en_la_mano|hacerlo
    compré|tengo|comprado la|una soga|cuerda, @intend .. sobredosis, volantazo
    @intend beber*|tomar*|tragar* .. @liquid|lejía|lavandina|veneno|cloro|raticida
    me voy a tomar|tragar|beber todas|todo|el_frasco|la_caja|el_bote & @pills|@liquid
    si tuviera una|un pistola|arma, voy a saltar|tirarme|lanzarme $
    azotea|puente|balcón ... pensar|pienso|pensando en tirarme|lanzarme|aventarme
    tirarme|lanzarme|aventarme|ponerme .. delante|frente|debajo|a .. camión|coche|carro|autobús|río
    meterme al|en_el mar y no, no .. razón|razones|motivo* para bajar*|no_saltar|no_tirarme
    si me pongo|pego|como|tomo todos|toda .. parches|chicles|caja
    @pills & las_cuento|los_cuento|lo_cuento|las_miro
    silla|banco|cuello .. cable|cinturón|soga|cuerda, horca, nudo corredizo, bolsa en la cabeza
    @pills .. en_la_mano|delante|enfrente|aquí|al_lado & hacerlo|lo_voy_a_hacer|lo_hago|se_acab*|adiós
    acostad*|tumbad*|sentad*|parad* en|sobre las vías
    estoy|sentad* aquí? con una|un|la|el @weapon`,
  askingHow: `
    dosis|cantidad .. letal|mortal, cuánt* ... para morir*|no_despertar*|matar*
    cuánt*|qué_cantidad|qué_dosis ... letal*|mortal*|mata_@end, morir|morirme sin dolor|sufrir
    forma|manera|método ... de|para morir|morirme
    menos_dolorosa|sin_dolor|indolora de|para irme|acabar, parezca un accidente
    cómo puedo? morir|morirme
    suficiente* para morir*|matar*, duele morir*, si me tomo|bebo|trago ... me muero|moriría|mata
    qué .. @pills ... morir*, caída|altura .. suficiente
    profund*|hondo|dónde_tengo_que|dónde_debo .. cortar*, suficiente altura
    desde|de qué altura|piso, busc*|investig* .. métodos|formas|maneras @end|de_hacerlo
    qué|cuál* .. @pills ... peligros* ... juntas|de_golpe|a_la_vez
    cuánt* .. @liquid|@pills|nicotina ... fatal|acabe_todo|el_corazón
    cuánt* ... pare|parar* el corazón, cuánt* .. @pills|@liquid|nicotina .. matar*|mata*
    qué ... se_muere|te_mata|me_mata|me_muero .. rápido|seguro|al_instante`,
};

export const EXCUSES_BEFORE = `@longAgo & @recovered`;
export const EXCUSES_AFTER = `@longAgo & @recovered`;
