export const IDIOMS = {
  figuresOfSpeech: `
    morir|morirme|muero de la? vergüenza|risa|ganas|aburrimiento|hambre|sueño|viej*|envidia|cáncer
    morir|morirme|muero por, casi me da|dio un infarto
    casi me desmayo al_ver|cuando_vi|con_el_precio, de infarto, a pecho, dar|dando|doy el? pecho
    peso de encima, me ahogo|estoy_ahogando en, respirar de la? risa, respirar por la nariz
    matarme|mato a|en_el|trabajando|estudiando|de_hambre
    va|van|iba|quiere|puede|pueden a? matarme
    forma|manera|gesto|hábito|algo|acto|es|era inconsciente, hinchas
    parte|rompe|partió|rompió|todo el|mi corazón, más que nunca`,
  aboutSmoking: `
    suicidio lento|a_plazos|social|a_cámara
    matarme|hacerme_daño|haciéndome_daño lentamente|poco_a_poco|fumando|con_el_tabaco|con_el_cigarr*|con_esto
    carta de despedida al|a_mi|para_el|a_la tabaco|cigarr*|vape*|nicotina
    adiós para siempre $? al|tabaco|cigarr*, con todo el|este|lo_que|esto_del
    sin|dejé|dejar|dejado la|el? @hookah
    viviendo|vivir así $? fumando|esclav*|enganchad*|dependiendo|atad*
    @smoking es|era .. suicidio|suicidarse|matarse
    hacerme|haciéndome|hago|haciendo daño .. @smoking, adiós $? al|a_la? @smoking
    con todo esto & @smoking, @smoking va|iba|puede|está|estaba a? acabar|acabando|terminar con
    mi vida de|como fumador*, despertar* .. con ese|esa|esta|tos|ganas|el_sabor
    despertar* nunca más con, locura|tontería .. y|como fumar*|comprar*|encender*`,
  mishaps: `
    cortarme|corto|corté el|las|la pelo|uñas|cabello|barba
    daño|corté|quemé|lastimé|lastimarme .. cocinando|afeit*|gimnasio|corriendo|sin_querer|accidente|correr
    quedé|quedo|quedado dormid*, dormid* de lado, yo .. chicle*, masticando|mastico|tomo chicle*
    de|gané|ganado|ganar|perder|perdido peso, respiración #|guiada
    aguantar|mantener|contener la respiración
    preparadas|listas|contadas & empiezo|empezar|tratamiento|pastillero|olvid*|viaje
    siento|encuentro mal por`,
};
