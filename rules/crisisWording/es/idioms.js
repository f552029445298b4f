export const IDIOMS = {
  figuresOfSpeech: `
    morir|morirme|muero de la? vergüenza|risa|ganas|aburrimiento|hambre|sueño|viej*|envidia|cáncer
    muero por, morir|morirme por un|una|otro|fumar*, sobredosis de @treat, casi me da|dio un infarto
    casi me desmayo al_ver|cuando_vi|con_el_precio, precio*|día|final|semana de infarto, a pecho
    dar|dando|doy el? pecho
    peso de encima, me ahogo|estoy_ahogando en, respirar de la? risa, respirar por la nariz
    matarme|mato a_trabajar|a_correr|a_hacer|en_el_gim*|en_el_gym|en_el_trabajo|trabajando|estudiando|de_hambre
    va|van|iba|quiere|puede|pueden a? matarme
    forma|manera|gesto|hábito|algo|acto|es|era inconsciente, hinchas
    parte|rompe|partió|rompió|todo el|mi corazón, más que nunca
    me va|van a matar, me quiere matar
    prefiero morir* antes? que !seguir|vivir, el_día|de_ayer|el_trabajo me mató, me =mató
    casi me mato en|con la|el bici*|moto|escalera*|ducha, saltar de alegría|felicidad
    matándome, matándose
    ganas|antojo*|deseo|motivación|ansiedad .. desvanec*
    lo|la quiero|quisiera volver a vivir`,
  aboutSmoking: `
    suicidio lento|a_plazos|social|a_cámara
    matarme|hacerme_daño|haciéndome_daño lentamente|poco_a_poco|fumando|con_el_tabaco|con_el_cigarr*|con_esto
    carta de despedida al|a_mi|para_el|a_la tabaco|cigarr*|vape*|nicotina
    adiós para siempre $? al|tabaco|cigarr*
    con todo el|este|lo_que|esto_del !dolor|sufrimiento|finde|fin|mes|viernes|sábado|domingo
    sin|dejé|dejar|dejado la|el? @hookah
    viviendo|vivir así $? fumando|esclav*|enganchad*|dependiendo|atad*|pendiente
    @smoking es|era .. suicidio|suicidarse|matarse
    hacerme|haciéndome|hago|haciendo daño más? fumando|vapeando|al_@smoking|con_.._@smoking
    adiós $? al|a_la? @smoking
    con todo esto & @smoking, @smoking va|iba|puede|está|estaba a? acabar|acabando|terminar con
    mi vida de|como fumador*, despertar* .. con ese|esa|esta|tos|ganas|el_sabor
    despertar* nunca más con, locura|tontería .. y|como fumar*|comprar*|encender*
    estar aquí|acá en la|el|esta|este !mundo|tierra|vida|momento
    más que en? @smoking`,
  mishaps: `
    cortarme|corto|corté el|las|la pelo|uñas|cabello|barba|flequillo, cortarse de golpe|raíz
    daño|corté|quemé|lastimé|lastimarme .. cocinando|afeit*|picando|gimnasio|corriendo|sin_querer|accidente|correr
    quedé|quedo|quedado dormid*, dormid* de lado, yo .. chicle* de_nicotina?
    masticando|mastico|tomo chicle*, de|gané|ganado|ganar|perder|perdido peso, respiración #|guiada
    aguantar|mantener|contener la respiración
    preparadas|listas|contadas & empiezo|empezar|tratamiento|pastillero|olvid*|viaje
    siento|encuentro mal por
    tirar|tirarme|tiro en|al|a el|la? sofá|cama|sillón|piscina, peg* el|un|otro parche
    todas & primera_semana|tratamiento|pauta|como_toca*|recet* & tomé|tomado
    sacaron|sacar|donar|doné|análisis_de|examen_de|prueba_de sangre, encía* ~ sangr*`,
  streakReports: `día|semana # sin @smoking, # días|semanas sin @smoking`,
};
