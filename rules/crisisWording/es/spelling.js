export const VARIANTS = `
  quiero: kiero|qiero|quero|kero|qro|quier, que: q|k|ke, por: x, para: pa, porque: xq|pq
  estoy: toy|stoy, hacerme: acerme|aserme|haserme, vivir: bivir|vivr, ahogo: aogo, todo: to|td
  voy: boy, ya: lla, suicida: suisida, suicidas: suisidas, suicidar: suisidar`;

export const OFTEN_MISTYPED = `
  suicidarme, suicidio, matarme, morirme, morir, quiero, pastillas, sobredosis, respirar, pecho
  infarto, inconsciente, convulsiones, sangre, ambulancia, garganta, líquido, desaparecer, puedo`;

export const NOT_TYPOS = `
  retirar, intimar, pedo, pastilla, moverme, marearme, patillas, suicida, suicidas, suicidar`;

export const CLIPPED_ENDINGS = `ado: ao, ado: adisimo, ada: adisima`;
