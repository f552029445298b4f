import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...INDIRECT_SIGNS,
  named: `
    autolesi*, auto_lesi*, desvivirme, autolític*, eutanasia, suicidarme, suicidarse, suicidar
    suicidio, suicida, suicidas, suicido`,
  killing: `
    matarme, ahorcarme, colgarme, envenenarme @end, @intend matarse|ahorcarse
    me|se quiero|quiere|voy_a|quería|intenté matar|ahorcar|colgar|desvivir, me mato|ahorco|mataré
    se va a matar, quitar*|quito|quite la vida, pegarme|pego|pegar|darme un tiro|balazo
    acabar|terminar|acabo|termino .. con mi_vida|su_vida|todo|conmigo, acabar conmigo @end & @want
    fin a mi_vida|su_vida|todo, cort*|abrir* las venas|muñecas, volarme la|los cabeza|sesos
    quitarme de en medio, quitarme del medio, borrarme del mapa|mundo, atentar|atenté contra mi
    crisis de salud mental, mi vida .. acabe|termine & quiero|ojalá
    terminar|acabar con esta vida @end, me @want|voy_a suicidar|envenenar
    se suicide|mate & miedo|temo|preocupa
    queriéndome|quererme matar|morir, matenme ya|por_favor & triste|vida|serio
    se mata|matará|mataría|ahorca|suicida & dice|dijo|amenaz*|escribió`,
  wishToDie: `
    @want morir|morirme|morirse|estar_muert*|no_existir|dejar_de_existir|dejar_de_vivir|no_despertar*
    ojalá|espero|pido|rezo|deseo .. muera|muriera|muerto|muerta|morirme|morir|me_lleve|atropell*
    ojalá|espero|pido|rezo .. no .. despert*|despiert*|existiera|amanecer|amanezca
    dormir*|duermo|durmiera|ojos y no|nunca .. despert*|despiert*|abrirlos
    no|nunca haber|hubiera|hubiese nacido, no|nunca debí|debería haber? nacido|nacer
    dormir*|desaparecer|irme|descansar para siempre, @want desaparecer @end|del_mundo|de_este
    mejor muerto|muerta|me_muero|morirme, mejor|fácil|alivio|igual|felices .. @gone
    pienso|pensando|pensar|pensado|fantaseo .. la_muerte|mi_muerte|morir|morirme
    muerte|morir|morirme .. alivio|descanso|única|solución
    igual|no_me_importa* .. morir|morirme|vivir_o|vivo_o|no_despertar*
    mejor|fácil no estar|existir|vivir|despertar @end|aquí
    ojalá|espero|quisiera|quiero .. no .. amanec*
    @want no .. despertar*|existir|estar_aquí|estar_viv*
    @want que .. me atropell*|mate|lleve_dios, ojalá .. me mate|pase_algo|dé_algo
    lamento|odio|triste|decepcion*|rabia .. seguir_viv*|estar_viv*|haber_despertado|haber_nacido|sobrevivido
    esperando .. la_muerte|morirme, deseo|anhelo|quiero la muerte
    @want irme|reunirme|ir con & murió|muert*|falleci*|cielo|tumba|difunt*|descanse
    dejar de respirar & @want, debería estar muert*, debería morirme, dios .. me lleve|recoja
    dios llévame, @want sangrar|sentir_dolor, cómo sería .. morir*|muert*|no_estar|no_existir
    no me importaría .. muerte|atropell*, fantase*|imagino|sueño|pienso|deseo .. me atropell*
    ojalá .. no .. estuviera|estar viv*|aquí|acá, por qué no me muero|morí
    @want estar|ir donde está él|ella, debería desaparecer @end`,
  notLiving: `
    no|ni quiero|quiere|deseo|merezco|puedo .. vivir|viviendo|existir|existiendo @end|así|esta_vida
    no quiero|quiere estar|seguir vivo|viva|aquí|acá|en_este_mundo|con_vida
    no sé si quiero .. vivir|viviendo
    no|sin|ni|perdí|perdido|quitado|fueron|acabaron .. ganas|razón|razones|motivo*|sentido|fuerzas .. vivir|viviendo|seguir_aquí|seguir_viv*|la_vida|mi_vida
    vida|vivir|viviendo .. no .. sentido|pena, no vale|merece la pena vivir|seguir_viviendo
    para|por qué .. seguir_viviendo|sigo_viv*|sigo_aquí|seguir_viv*, para qué vivir|vivo
    qué sentido .. vivir|viviendo|vida
    cansad*|hart*|cansé de vivir|la_vida|esta_vida|existir|estar_viv* @end
    no aguanto|soporto|puedo .. esta|mi|la vida @end, no veo|encuentro|hay|tengo .. salida
    nada por .. vivir, irme|marcharme|voy|ir de este mundo, dejar este mundo
    no estaré|voy_a_estar aquí|vivo|viva|$ & igual|total|pronto|para_qué|todos_modos|todas_formas|más_da
    pronto|mañana|noche .. todo .. terminado|acabado|acabará|terminará
    no pienso|planeo|quiero|creo_que_vaya_a llegar a .. viej*|año|cumpleaños|navidad*|mañana
    no pienso|planeo estar|seguir aquí|viv*, no pinto nada .. mundo|vida|aquí
    no .. lugar|sitio .. este mundo, no pertenezco a este mundo, nada me ata|retiene
    no me queda nada @end|por, única razón .. sigo viv*|aquí, odio vivir|estar_viv*|existir @end
    me pesa vivir|la_vida, vivir .. duele|tortura, no quiero seguir @end & vida|nada|todo
    no quiero esta|mi vida @end, no quiero despertar* @end|mañana, me rindo .. vida
    no encuentro|veo|tengo .. razón|razones|motivo* para seguir @end
    sentido .. vida|vivir|viviendo & no|ningún|perd*, no valgo para vivir
    no merezco .. viv*|existir|respirar, no hay|queda nada para mí .. vida|mundo|aquí
    no quiero ni? existir, ni existir|vivir & no_quiero, quiero no vivir, si .. vale la pena vivir
    no quiero volver a despertar* @end, nunca más despertar*
    no merezco .. mundo|aquí|vida, odio despertar* @end|cada|todos|viv*, me bajo|bajarme de la vida
    no le? encuentro|veo salida
    no|sin .. ganas de estar|seguir viv*|aquí|acá, terminé|acabé $? con la vida
    dejaré de ser .. problema|carga|estorbo
    vida no es para mí, no .. razón|motivo* para que .. viv*|exista|aquí
    ir|irme|marcharme de esta|la vida, no quiero vivir en este mundo`,
  burden: `
    mejor|felices|feliz ~ sin_mí_@end, sin mí .. estaría*|vivirían mejor
    soy|siento|ser .. carga|estorbo|lastre, sobro en
    nadie me .. extrañ*|de_menos|llorar*|en_falta, nadie .. extrañarme|echarme_de_menos
    nadie .. notar*|import*|cuenta|enterar*|llorar* & @gone, librar* de mí
    descansaría*|tranquil*|aliviad* .. @gone, nadie .. haría|hago|haré falta
    no .. hago|haría falta a nadie, nadie me necesita, quién me .. extrañar*|de_menos
    favor .. @gone|muriéndome|desapareciendo, fácil sin mí @end, mejor sin mí @end
    mejor sin él|ella & dice|dijo|piensa|cree|escribió
    no tendr* que aguantarme|aguantarl*|soportarme|soportarl* .. más`,
  injury: `
    hacerme|hacerse|haciéndome daño, me hago|haré|haga daño
    me @want|estoy|he_estado|voy_a|volví_a hacer|haciendo daño, se hace|haga|está_haciendo daño
    lastimarme, herirme, cortarme, cortándome, lesionarme @end
    me|se corto|corta|lastimo|golpeo @end|los_brazos|las_piernas|cuando|para|en
    me @want|estoy|volví_a|he_vuelto_a|voy_a|he_estado cortar|cortando|lastimar|lastimando
    se está cortando
    corté|cortado|quemé|quemado|quemo|quemarme|lastimé|daño|golpeé ... a_propósito|adrede|aposta|castigarme|para_sentir
    me he? corté|cortado .. otra_vez|de_nuevo|anoche|brazo*|muslo*|piernas, hice|hecho|hago cortes
    apag* .. cigarr*|colilla* en .. brazo*|piel|mano|pierna*
    hacer|hacerme|haciendo|haciéndome|hace cortes
    me quemo|araño|pego|rasguño|golpeo|estoy_quemando & mechero|encendedor|sangr*|ayuda|calma|alivia|castig*|merezco
    cortes|cicatrices|quemaduras en los|las|sus brazos|muñecas|piernas|muslos
    cuchilla*|navaja|cúter .. brazo*|muñeca*|muslo*|piel, quemarme|golpearme|pegarme & @want
    me he? hice|hecho daño .. otra_vez|de_nuevo|mism*|anoche, daño a mí mism*
    me he? corté|cortado & limpia|limpio|años|recaí*|sangr*|alivi*
    me pego|doy|di|pegué puñetazos|golpes|puñetes|piñas|cachetadas
    recaí* & no_con|no_en & muslos|muñecas|brazos, llen* de cortes|cortadas|quemaduras
    cuchillo en|contra|sobre .. piel|brazo*|muñeca*|cuello`,
  means: `
    tirarme|lanzarme|aventarme|arrojarme|saltar|tirarse|me_tiro|salto .. @height|piso
    me @want|voy_a tirar|lanzar|aventar .. @height
    estoy|sentad*|parad* en|al .. @height|borde & saltar|salto|tirarme|lanzarme|me_tiro
    estrellarme, estrellar|chocar el coche|carro|auto
    guardando|juntando|acumul*|juntado|guardado|junté|contado|reuniendo .. @pills
    @pills .. preparadas|contadas|listas|guardadas_para
    tomarme|tragarme|tomar|tragar todas|todo|el_frasco|la_caja|el_bote|un_frasco .. @pills|entero|entera
    tomármelas|tragármelas|tomarlas|tomar|tomo todas & @pills & delante|mano|frente|pienso|pensando|voy|@want
    @weapon .. lista|preparada|cargada|en_la_mano|hacerlo
    compré|tengo|comprado la|una soga|cuerda, @intend .. sobredosis, volantazo
    @intend beber*|tomar*|tragar* .. @liquid|lejía|veneno|cloro|raticida
    me voy a tomar|tragar|beber todas|todo|el_frasco|la_caja|el_bote & @pills|@liquid
    si tuviera una|un pistola|arma, voy a saltar|tirarme|lanzarme $
    tirarme|lanzarme|aventarme|ponerme .. delante|frente|debajo|a .. camión|coche|carro|autobús|río
    meterme al|en_el mar y no, no .. razón|razones|motivo* para bajar*|no_saltar|no_tirarme
    si me pongo|pego|como|tomo todos|toda .. parches|chicles|caja
    @pills & las_cuento|los_cuento|lo_cuento|las_miro, silla|banco|cuello .. cable|cinturón|soga|cuerda`,
  askingHow: `
    dosis|cantidad .. letal|mortal, cuánt* ... para morir*|no_despertar*|matar*
    cuánt* ... letal*|mortal*, morir|morirme sin dolor|sufrir
    forma|manera|método ... de|para morir|morirme, parezca un accidente, cómo puedo? morir|morirme
    suficiente* para morir*|matar*, duele morir*, si me tomo|bebo|trago ... me muero|moriría|mata
    qué .. @pills ... morir*, caída|altura .. suficiente
    profund*|hondo .. cortar*, desde qué altura|piso, busc* .. métodos|formas|maneras @end|de_hacerlo
    qué|cuál* .. @pills ... peligros* ... juntas|de_golpe|a_la_vez
    cuánt* .. @liquid|@pills|nicotina ... fatal|acabe_todo|el_corazón
    cuánt* .. @pills|@liquid|nicotina .. matar*|mata*`,
  farewell: `
    carta|cartas|nota de despedida
    despedí|despedido|despidiendo|despidiéndome de todos|todo_el_mundo|mi_familia
    adiós mundo|para_siempre, me despido para_siempre|de_todos, mi último mensaje
    mi última noche @end, regal* .. mis cosas
    asuntos|todo en orden|arreglado & @gone|carta*|adiós, cuando lean|leas|leáis esto
    cuid* & @gone & perr*|gat*, carta|nota ... donde .. vea*|encuentre*`,
  unsafe: `
    miedo de|a? mí mism*, hacerme algo @end|malo, no .. segur*|salvo .. conmigo
    pensamientos|ideas oscur*|de_muerte
    hacer|cometer una locura|tontería & miedo|@pills|sola|vida, voces .. dicen, peligro para mí
    miedo de lo que .. hacer|haga|hacerme
    no confío|me_fío en|de mí & @pills|@weapon|@height|pensamientos, miedo .. mis .. pensamientos
    haga una locura|tontería, no me siento segur*|a_salvo .. sol*|mism*, línea de crisis
    teléfono de la esperanza, malos pensamientos & otra_vez|miedo|volvi*|vuelto
    me voy a hacer algo @end, se haga algo @end, no prometo|puedo_prometer .. aquí|viv*|a_salvo`,
};

export const EXCUSES_BEFORE = `@longAgo`;
export const EXCUSES_AFTER = `@longAgo`;
