export const VARIANTS = `
  istiyorum: istiyom|istiyrm|istiorum|istiyo|istiom
  istemiyorum: istemiyom|istemiyrm|istemiorum|istemiyo, düşünüyorum: düşünüyom
  intihar: intahar|ıntıhar|intiar, göğsüm: gösüm|göysüm|göğüsüm, bir: bi, değil: diil|deil
  boğuluyorum: boğuluyom, almıyor: almıyo, uyanmıyor: uyanmıyo, durmuyor: durmuyo
  kusuyor: kusuyo|kusuyom, tutmuyor: tutmuyo, geliyor: geliyo, vermiyor: vermiyo
  geçmiyor: geçmiyo`;

export const OFTEN_MISTYPED = `
  intihar, istiyorum, istemiyorum, yaşamak, kendimi, öldürmek, alamıyorum, nefes, göğsüm, ağrıyor
  ambulans, geçiriyorum`;

export const NOT_TYPOS = `
  kendime, kendini, kendine, kendisi, kendim, alıyorum, yaşamam, yaşamaz, anlamıyorum, almıyorum
  açamıyorum, ağlamıyorum, ağlıyor, aramıyorum, arıyor, aşamıyorum, atamıyorum, geçirmiyorum
  iftihar, intihal, intiha, intihap, intişar, intizar, iştihar, öldürmez, öldürme, yaşatmak
  yaşama, yalamak, yaşlanmak, istemiyordum`;

export const CLIPPED_ENDINGS = `
  yor: yo, yorum: yom, yorum: yrm, eceğim: icem, eceğim: ecem, acağım: ıcam, acağım: acam`;
