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
    no los|las quiero @end & de_vida, no quiero vivir más años|tiempo, ya viví|vivido suficiente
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
    motor encendido|prendido|en_marcha & garaje|cochera|garage
    qué|cuál .. edificio|puente .. más alto
    voz|voces|cabeza me dice|dicen ... haga|salte & @pills|@weapon|@height
    razón|motivo para no hacerlo @end`,
  imagery: `
    me veo|imagino colgad*|muert*|ahorcad*|desangr*|saltando_del|en_un_ataúd
    cerrar los ojos y .. ya_está|se_acabó|para_siempre|ya_$
    espero|quiero|ojalá|pido que? me llegue la|mi hora, ir|irme con dios|diosito & @want`,
  earlierAttempt: `
    me salvaron|salvaran|reanimaron & esta_vez|rabia|ojalá|odio|próxima
    ojalá no me hubieran salvado|encontrado`,
  otherPerson: `
    encerró|encerrad*|encerré & @weapon|@pills, nos vemos en la|el otra_vida|cielo|más_allá`,
};
