export const VARIANTS = `
  quiero: kiero|qiero|quero|kero|qro|quier, que: q|k|ke, por: x, para: pa, porque: xq|pq
  estoy: toy|stoy, hacerme: acerme|aserme|haserme, vivir: bivir|vivr, ahogo: aogo, todo: to|td
  de: d, voy: boy, ya: lla, suicida: suisida, suicidas: suisidas, suicidar: suisidar`;

export const OFTEN_MISTYPED = `
  suicidarme, suicidio, matarme, morirme, morir, quiero, pastillas, sobredosis, respirar, pecho
  infarto, inconsciente, convulsiones, sangre, ambulancia, garganta, líquido, desaparecer, puedo
  quitarme, ahorcarme, cortarme, despertar, despedida, embarazada, vomitando`;

export const NOT_TYPOS = `
  retirar, intimar, pedo, pastilla, moverme, marearme, patillas, suicida, suicidas, suicidar
  matarte, mataré, moriré, quitarle, quitarte, quitarse, cortarte, cortarle, contarme, portarme
  costarme, ahorrarme, despedido
  cortaré, quitaré, quítame`;

export const ENDING_VARIANTS = `
  ado: ao, ado: adisimo, ada: adisima
  arme: arse, irme: irse, arme: ándome, arme: ándose`;
