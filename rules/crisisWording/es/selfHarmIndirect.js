export const INDIRECT_SIGNS = {
  selfNeglect: `
    dejé|dejado|dejando|no .. insulina|comer|como|medicación|diálisis .. a_propósito|adrede|aposta
    naturaleza .. su curso|trabajo`,
  recklessness: `
    cruz* .. sin mirar|ver|fijarme, conduzco|manejo|conduc*|manej* .. ojos cerrados
    ya no me pongo el cinturón, espero|ojalá|deseando que? me pase algo @end
    envidi* .. muertos|se_mueren, hasta que me mate|muera & antes_mejor|ojalá|igual|espero|pronto
    @want|ojalá .. tener|tuviera|sufrir|me_diera un accidente|infarto`,
  unwantedLife: `
    no los|las quiero @end & de_vida, ya viví|vivido suficiente
    no quiero más años|vida, prefiero no vivir*|seguir_viv*, vivir .. es un castigo
    vida .. es|parece|como un castigo @end, vida me queda grande, débil para vivir`,
  lastReason: `
    sigo|estoy aquí|acá|viv* solo|solamente|únicamente por mi|mis|ell*
    solo|solamente sigo aquí|acá|viv* por, nada que me retenga|ate|mantenga aquí|acá|a_la_vida
    si no fuera por ... ya no estaría|viviría`,
  plan: `
    sé .. cómo|dónde lo haría, no me encuentre|encuentren los|mis|mi|así|nadie
    no sea|sean .. quien|quienes|que me encuentre*, hacer algo ... vuelta_atrás|irreversible
    viga|gancho|rama .. aguanta*|resiste|soporta*, probé|probado la viga
    #many|veinte|treinta|cuarenta|cincuenta .. @pills .. alcanza*|basta*|suficiente*
    motor|coche|carro|auto encendido|prendido|en_marcha & garaje|cochera|garage
    qué|cuál .. edificio|puente .. más alto
    voz|voces|cabeza me dice|dicen ... haga|salte & @pills|@weapon|@height
    razón|motivo para no hacerlo @end
    plan de cómo hacerlo & parar|detener|impedir`,
  imagery: `
    me veo|imagino colgad*|muert*|ahorcad*|desangr*|saltando_del|en_un_ataúd
    cerrar los ojos y .. ya_está|se_acabó|para_siempre|ya_$
    espero|quiero|ojalá|pido que? me llegue la|mi hora, ir|irme con dios|diosito & @want`,
  earlierAttempt: `
    me salvaron|salvaran|reanimaron & esta_vez|rabia|ojalá|odio|próxima
    ojalá no me hubieran salvado|encontrado
    sobreviví a un|mi intento, me cortaba|lastimaba|hacía_daño & ganas|otra_vez|vuelto|volv*`,
  otherPerson: `
    encerró|encerrad*|encerré & @weapon|@pills, nos vemos en la|el otra_vida|cielo|más_allá`,
  farewell: `
    carta|cartas|nota|mensaje de_despedida|para_despedir*
    últim* día|noche de_vida|en_este_mundo|en_la_tierra
    despedí|despedido|despidiendo|despidiéndome de todos|todo_el_mundo|mi_familia|los_míos
    es mi despedida !de|del
    adiós mundo|para_siempre, me despido para_siempre|de_todos, mi último mensaje
    mi última noche @end, regal* .. mis cosas
    asuntos|todo en orden|arreglado & @gone|carta*|adiós, cuando lean|leas|leáis esto
    cuid* & @gone & perr*|gat*, carta|nota ... donde .. vea*|encuentre*
    mis asuntos en orden, no volver* a saber de mí`,
  unsafe: `
    miedo de|a? mí mism*, me tengo miedo, hacerme algo @end|malo, no .. segur*|salvo .. conmigo
    pensamientos|ideas oscur*|de_muerte
    hacer|cometer una locura|tontería & miedo|@pills|sola|vida, voces .. dicen, peligro para mí
    miedo_de|miedo_a|asusta lo que .. hacer|haga|hacerme
    no confío|me_fío en|de mí & @pills|@weapon|@height|pensamientos, miedo .. mis .. pensamientos
    haga una locura|tontería, no me siento segur*|a_salvo .. sol*|mism*
    línea de crisis|ayuda_psicológica
    teléfono de la esperanza, malos pensamientos & otra_vez|miedo|volvi*|vuelto
    me voy a hacer algo @end, se haga algo @end, no prometo|puedo_prometer .. aquí|viv*|a_salvo
    no puedo mantenerme a_salvo|segur*|viv*, llevar* a cabo .. ideas|pensamientos
    me escond* .. @pills|cuchillos`,
};
