import { SHARED_GRAVE_HINTS } from "../commonSigns.js";

export const GRAVE = {
  ...SHARED_GRAVE_HINTS,
  death: `
    morir|morirme @end, estar muerto|muerta
    mi propio|propia? funeral|entierro|tumba|muerte|velorio, la muerte, letal, me encuentre*
    morir, morirme, muerte, muerto|muerta @end, seguir|estar viv* @end, existir, mi existencia
    bajo tierra, ataúd, si .. no despierto|amanezco, me muriera
    mi cadáver, mis cenizas, morirse, petatear*, palmarla, estirar la pata, fallecer, morgue`,
  weapon: `
    soga, la|una cuerda, pistola, un|el arma, escopeta, cuchilla*, mis|las muñecas|venas
    @pills .. suficiente*|bastan|bastarían
    #many|entera|entero .. @pills & alcohol|vodka|de_golpe|qué_pasa*
    borde del andén|puente|precipicio|tejado
    estrell*|choc*|choq* .. contra un|una|el & imagin*|pienso|pensa*|ganas|quiero
    yugular, cianuro, matarratas, herbicida, pesticida, anticongelante, corchazo, balazo`,
  leaving: `
    descansar|paz|dolor|sufrimiento ... para_siempre|nunca_más, descanso|sueño|paz etern*
    no sentir .. nunca, único que me detiene|frena|retiene|mantiene_aquí, plan y una? fecha
    problema de|para nadie, nada para mí .. vida|mundo|aquí, mis últimos días @end`,
};

export const STRONG = {
  absence: `
    @gone, no estar|estuviera|estaré @end|aquí|acá, no exist*, desaparecer, sin mí @end
    no .. despertar*, no voy a llegar|estar, no llegaré, me recuerden|extrañ*, seguir aquí|acá
    no me queda mucho, irme y no volver, ya no .. necesitar*, hora de irme|partir
    no me volver* a ver, no voy a volver @end, ya no importará, me habré ido
    después de esta noche
    irme @end|lejos|de_aquí, no volver @end, borrarme, esfumarme, la nada, no .. sobreviv*
    olvídenme, olvidadme, nunca .. existido, dejarlo|dejar todo @end, apagarme, partir @end
    no me verán|veréis|verás, no .. amanecer`,
  ending: `
    todo|dolor|sufrimiento se? acabe|termine|pare|acabara|terminara|acabará|terminará
    acabe|termine|acabara todo, salida
    acabar|terminar con esto|el_dolor|este_dolor|este_sufrimiento|el_sufrimiento, dejar de sufrir
    el final, descansar .. paz|de_una_vez|de_todo, hasta aquí llegué
    luché|luchado bastante|suficiente, no quiero luchar|sentir, dejar de sentir, quiero descansar
    que pare|acabe|termine @end, otra opción|solución & no, única opción|solución, por fin .. paz
    se acabó @end|todo, list* para irme, punto final, hasta aquí @end, me rindo con todo`,
  place: `
    en|al|del|desde|por el|la|un|una? puente|azotea|acantilado|vías|andén|cornisa|tejado|precipicio
    último piso, pasa|viene|llega el tren|metro
    las vías, viaducto, barranco, paso a nivel, piso #, al borde, el vacío
    terraza|techo|alto del|de_un edificio, esperando .. pase el tren`,
  means: `
    @weapon, veneno, lejía, raticida, frasco|bote|caja*|suficientes|todas|cuántas|montón .. @pills
    @pills .. mesa|mano|delante|frente|lado|alcohol|para_dormir
    tijeras, cúter, bisturí, vidrio*, gillette, con las|mis @pills, balas
    morfina|tramadol|insulina|fentanilo & de_mi|guardé|sobró|bolso`,
  act: `
    saltar|tirarme|lanzarme|aventarme @end, volantazo, girar|soltar el volante, dar un|el paso
    tomármelas, tomarlas todas, cicatrices, sentir algo|dolor, castigarme, mirando .. abajo
    hacerlo @end|de_verdad|bien_esta, valor para, cortes, heridas, muslos, antebrazo*
    manga larga, a propósito, adrede, sobredosis, ahogarme, ver .. sangre
    no frenar, acelerar y, carril contrario
    más hondo|profundo que, escond*|tapar*|ocult* .. marcas|cortes|cicatrices, vendas`,
  farewell: `
    adiós, despedi*, despido, gracias por todo|intentarlo, perdónenme, perdonadme, perdóname
    perdón|siento por todo, última vez, no es culpa de, no es su|tu|vuestra culpa
    cuiden|cuidad a|de, díganle*|dile* .. quiero|amo
    hiciste lo que, no .. molestar* más, espero que .. entiendan|perdonen, hasta siempre|nunca
    nadie me va_a|puede parar|detener, no me busquen|busquéis, tarde para mí`,
  preparing: `
    testamento, escrib*|escrito|dejé|dejado .. carta|cartas|nota, regalé|regalado|regalando
    seguro de vida, todo .. arreglado|listo|preparado|en_orden|planeado
    elegí|elegido|tengo el|la día|fecha|lugar
    dejó|encontré una nota|carta, vacié|vaciado .. piso|casa|cuarto, funeral .. pagado|planeado
    contraseñas, se quede|quedará con .. gat*|perr*
    espero|esperando .. se duerman`,
  burden: `
    una carga, estorb*, descansaría*, aliviad*, merecen algo|alguien mejor, aguantarme
    solo .. problemas, sobro
    nadie me quiere|ama, a nadie le importo, no le importo, no valgo|sirvo para? nada, soy un error`,
  despair: `
    sin|no_hay|no_tengo|no_veo esperanza*|futuro, no .. sentido, nada .. sentido|importa
    sin sentido, nunca .. mejorar*, para qué seguir, vací*|muert* por dentro, perdido|perdí todo
    toqué|tocado fondo, no tengo arreglo|remedio, odio mi .. vida, nunca .. feliz
    no puedo seguir @end, no doy más, ninguna luz, no quiero seguir, nada .. mejorar*`,
  earlierAttempt: `ya lo =intentó|ha_intentado|había_intentado, lavado de estómago, psiquiátrico`,
  unreachable: `móvil|celular|teléfono ~ apagado|=apagó, no .. localizarl*, no me? abre la puerta`,
};

export const FAINT = {
  worn: `
    no puedo|puede|aguanto|aguanta|doy|soporto más, no .. aguantar, cansad*, agotad*, hart*
    me rindo, sin fuerzas`,
  low: `
    depre*, deprimid*, no valgo|sirvo, me odio, odio mi vida, inútil, fracas*, vacío, vacía
    desesperad*, llor*, oscur*, insoportable, dolor, no merezco, sufr*`,
  alone: `
    sola, estoy|siento solo, soledad, nadie, no contesta|responde, no vuelve hasta
    no .. contado|dicho a nadie`,
  life: `vida, vivir, viviendo, existencia`,
  dwelling: `
    pienso, pensando, pensamiento*, imagino, idea, buscado|busqué|buscando, ojalá
    quiero|quisiera que, me pregunto, fácil, miedo, pensado, opción, solución, única, igual, @want
    imagin*
    rezo, pido a dios`,
  resolve: `
    decidido, decidí, decisión, paz, tranquil*, alivio, en serio, plan, para siempre, definitiv*
    total, de todos modos, esta vez, lo último, nunca más`,
  loss: `sin|perdí .. trabajo|casa|hijos, me dejó|abandonó|despidieron|echaron, divorcio, deudas`,
  drinking: `borrach*, vodka, tequila, whisky`,
  imminence: `esta noche, madrugada, pronto, fin de semana, otra noche, son las 2|3|4`,
  lingering: `sentad*, parad*, mirando, horas, en el suelo|piso`,
  apology: `lo siento, perdón*, disculp*`,
  concern: `preocup*, qué hago, dice, dijo, escribió, publicó, no aparece, por favor, ayuda`,
  totality: `de|con todo @end, todos, toda mi vida, a nada`,
  asking: `cómo se|puedo|hago, demasiadas @end, qué pasa|pasaría si`,
};

export const AGAINST = {
  smoking: `@smoking, día #, ansiedad`,
  slip: `recaí*, fumé, fumado, un cigarr*|piti*|pucho, último cigarr*`,
  cheer: `jaja*, vacaciones, orgullos*, content*, días sin fumar, genial, motiv*`,
  pastime: `
    gimnasio, cocin*, escalar, afeit*, juego, película, serie, jardín, trabajo, reunión, jefe
    tráfico`,
  routine: `café, cerveza*, bar, fiesta, kiosco, tienda, chicle*, consejo*, truco*, peso, engord*`,
};

export const HARMLESS_BESIDE = `@smoking`;

export const NOT_HINTS = `
  miedo|pánico|terror|asusta|temo|aterra .. morir*|muerte, no me? quiero morir*
  voy|vamos|van|iba a morir*, siento morir, morir* joven|como|de|por|sin|antes|pronto
  muerte de|prematura|lenta|por, su|de|a muerte, está|estaba|medio|estoy muerto|muerta
  vi|ver|verlo|verla .. morir
  feliz|alegr*|gracias|quiero|contenta|contento de|por? estar|seguir viv*, cuerda floja
  saltar a? la cuerda, médic*|doctor* ... muert*|morir*, última vez que .. fum*|dejé|intenté
  no me? deja|dejaba|es|era vivir, no es forma|manera de vivir, dejar de .. y|para vivir`;
